import { expect, it } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildAttempt, buildSession } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { chooseTrick, createRidePhone } from "../../../../test/sessionScreens";
import { listSessionAttempts } from "../../../repositories/attempts";
import { getBag } from "../../../repositories/bag";

async function openAttempts() {
  const { phone, session, landing } = createRidePhone();
  const app = await renderApp(phone);
  await app.navigate("SessionReview", { sessionId: session.id });
  await screen.findByText(/^14:06 · 28.8/);
  return { ...app, landing, listAttempts: () => listSessionAttempts(app.database, session.id) };
}

async function addFrontRoll(time: string) {
  await pressButton("Add attempt");
  await pressButton("Choose a trick");
  await chooseTrick("Front roll");
  fireEvent.changeText(screen.getByLabelText("Time"), time);
  await pressButton("Save");
}

it("selects the row of a pressed pin", async () => {
  await openAttempts();
  await pressButton("Landed Back roll at 14:06");
  expect(screen.getByTestId("attempt-row")).toBeSelected();
});

it("selects the pin of a pressed row", async () => {
  await openAttempts();
  await pressButton("Show Back roll at 14:06 on the map");
  expect(screen.getByTestId("map-pin")).toBeSelected();
});

it("changes only the result of a corrected attempt", async () => {
  const app = await openAttempts();
  await pressButton("Edit attempt: Back roll, Landed");
  fireEvent.press(screen.getByRole("radio", { name: "Bailed" }));
  await pressButton("Save");

  await screen.findByText("0 of 1 landed");
  expect(await app.listAttempts()).toEqual([{ ...app.landing, result: "bailed", edited: true }]);
});

it("removes the card with the only landing", async () => {
  const app = await openAttempts();
  await pressButton("Edit attempt: Back roll, Landed");
  await pressButton("Delete attempt");
  await pressButton("Delete");

  await screen.findByText("No tricks logged. Add the ones you tried.");
  expect((await getBag(app.database)).size).toBe(0);
});

it("pins an added attempt where the rider was at its time", async () => {
  const app = await openAttempts();
  await addFrontRoll("14:12");

  await waitFor(async () =>
    expect((await app.listAttempts())[1]).toMatchObject({
      trickId: "kite-front-roll",
      lat: 36.05024,
    }),
  );
});

it("reveals the card that an added landing deals", async () => {
  await openAttempts();
  await addFrontRoll("14:12");
  expect(await screen.findByRole("button", { name: "Add to bag" })).toBeOnTheScreen();
});

it("refuses a time outside the session", async () => {
  const app = await openAttempts();
  await addFrontRoll("16:00");

  expect(screen.getByText("Pick a time between 14:05 and 14:15.")).toBeOnTheScreen();
  expect(await app.listAttempts()).toHaveLength(1);
});

it("asks for the trick of an added attempt", async () => {
  await openAttempts();
  await pressButton("Add attempt");
  await pressButton("Save");
  expect(screen.getByText("Choose the trick you tried.")).toBeOnTheScreen();
});

it("renders a window of 2,000 attempts and offers no further one", async () => {
  const session = buildSession();
  const attempts = Array.from({ length: 2000 }, () => buildAttempt(session));
  const app = await renderApp({ sessions: [session], attempts });
  await app.navigate("SessionReview", { sessionId: session.id });

  expect((await screen.findAllByTestId("attempt-row")).length).toBeLessThan(40);
  expect(screen.queryByRole("button", { name: "Add attempt" })).toBeNull();
});

it("lists an attempt at a trick that this release does not know", async () => {
  const session = buildSession();
  const attempts = [buildAttempt(session, { trickId: "kite-from-a-later-release" })];
  const app = await renderApp({ sessions: [session], attempts });
  await app.navigate("SessionReview", { sessionId: session.id });

  expect(await screen.findByText("A trick from a newer version")).toBeOnTheScreen();
});
