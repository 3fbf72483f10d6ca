import { expect, it } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMark, buildProfile, buildSpot } from "../../../../test/builders";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { chooseTrick } from "../../../../test/sessionScreens";

const spot = buildSpot();

async function openFormWithBackRoll() {
  const profile = buildProfile({ sports: ["kite", "wing"], homeSpotId: spot.id });
  const app = await renderApp({ profile, spots: [spot] });
  await app.navigate("LogPastSession");
  await pressButton("Add trick");
  await chooseTrick("Back roll");
  return app;
}

it("uploads a manual session with one attempt for each count", async () => {
  const app = await openFormWithBackRoll();
  fireEvent.changeText(screen.getByLabelText("Start time"), "10:30");
  await pressButton("Increase Bailed Back roll");
  await pressButton("Decrease Duration");
  fireEvent.changeText(screen.getByLabelText("Date"), "2025-01-12");
  const startedAt = new Date(2025, 0, 12, 10, 30).getTime();

  await pressButton("Save session");

  await waitFor(() => expect(app.api.listRequests("POST /sessions")).toHaveLength(1));
  expect(app.api.listRequests("POST /sessions")[0]?.body).toMatchObject({
    source: "manual",
    sport: "kite",
    spotId: spot.id,
    startedAt,
    endedAt: startedAt + 75 * 60_000,
    track: [],
    attempts: [
      { trickId: "kite-back-roll", result: "bailed" },
      { trickId: "kite-back-roll", result: "landed" },
    ],
  });
});

it("reveals the new card over the review", async () => {
  const app = await openFormWithBackRoll();
  await pressButton("Save session");

  expect(await screen.findByRole("button", { name: "Add to bag" })).toBeOnTheScreen();
  expect(app.navigation.getCurrentRoute()?.name).toBe("SessionReview");
});

it("adds a landing of a suggested trick on a press", async () => {
  const app = await renderApp({ marks: [buildMark("kite-back-roll")] });
  await app.navigate("LogPastSession");

  await pressButton(/^Back roll, /);

  expect(screen.getByLabelText("Landed Back roll 1")).toBeOnTheScreen();
});

it("refuses a session that ends in the future", async () => {
  await openFormWithBackRoll();
  fireEvent.changeText(screen.getByLabelText("Date"), "2099-01-01");

  expect(screen.getByText(/would end in the future/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save session" })).toBeDisabled();
});

it("keeps the tallies of each sport apart", async () => {
  await openFormWithBackRoll();
  fireEvent.press(screen.getByRole("tab", { name: "Wing" }));
  expect(screen.queryByLabelText("Landed Back roll 1")).toBeNull();

  fireEvent.press(screen.getByRole("tab", { name: "Kite" }));
  expect(screen.getByLabelText("Landed Back roll 1")).toBeOnTheScreen();
});

it("asks before it discards the tallies", async () => {
  await openFormWithBackRoll();
  await pressButton("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
