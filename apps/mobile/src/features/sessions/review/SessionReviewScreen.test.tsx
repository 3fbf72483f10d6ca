import { describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";

import { buildMark, buildProfile, buildSession } from "../../../../test/builders";
import { createErrorResponse } from "../../../../test/fakeApi";
import { pressButton } from "../../../../test/interactions";
import { renderApp } from "../../../../test/renderApp";
import { createRidePhone } from "../../../../test/sessionScreens";
import { findSession } from "../../../repositories/sessions";

async function openReview({ phone, session } = createRidePhone()) {
  const app = await renderApp(phone);
  await app.navigate("SessionReview", { sessionId: session.id });
  await screen.findByText("Attempts");
  return { ...app, session };
}

async function renameSession(name: string) {
  await pressButton("Rename session");
  fireEvent.changeText(screen.getByLabelText("Session name"), name);
  await pressButton("Save");
}

it("shows the stats in the rider's units", async () => {
  await openReview(createRidePhone({}, { profile: buildProfile({ units: "imperial" }) }));

  expect(screen.getByLabelText("Distance 3.0 mi")).toBeOnTheScreen();
  expect(screen.getByLabelText("Top speed 17.9 mph")).toBeOnTheScreen();
});

it("shows the card of a first landing", async () => {
  await openReview();
  expect(screen.getByRole("button", { name: /^New card: Back roll/ })).toBeOnTheScreen();
});

it("shows no card for a trick that was in the bag", async () => {
  await openReview(createRidePhone({}, { marks: [buildMark("kite-back-roll")] }));
  expect(screen.queryByText("New card")).toBeNull();
});

it("charts speed and heart rate", async () => {
  await openReview();
  fireEvent.press(screen.getByRole("tab", { name: "Ride" }));

  expect(await screen.findByText(/· 28.8\skm\/h/)).toBeOnTheScreen();
  expect(screen.getByText(/· 140 bpm/)).toBeOnTheScreen();
});

it("keeps the start time when a session from UTC+10 is renamed twice", async () => {
  const startedAt = Date.parse("2025-08-24T21:00Z");
  const app = await openReview(createRidePhone({ startedAt, timeZone: "Australia/Brisbane" }));

  await renameSession("  Dawn  patrol ");
  await screen.findByRole("heading", { name: "Dawn patrol" });
  await renameSession("Glassy");
  await screen.findByRole("heading", { name: "Glassy" });

  expect(await findSession(app.database, app.session.id)).toMatchObject({ startedAt });
  await waitFor(() =>
    expect(app.api.listRequests("PATCH /sessions/{id}").map(({ body }) => body)).toEqual([
      { name: "Dawn patrol" },
      { name: "Glassy" },
    ]),
  );
});

it("refuses a name of 61 characters and keeps the text", async () => {
  await openReview();
  await renameSession("a".repeat(61));

  expect(screen.getByText("Use 60 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Session name")).toHaveDisplayValue("a".repeat(61));
});

describe("a failed write in a dialog", () => {
  const ERROR_MESSAGE = "That wasn’t saved. Try again.";

  async function openReviewWithFullDisk() {
    const app = await openReview();
    jest.spyOn(app.database, "write").mockRejectedValue(new Error("disk full"));
  }

  it("is shown once", async () => {
    await openReviewWithFullDisk();

    await renameSession("Glassy");

    expect(await screen.findAllByText(ERROR_MESSAGE)).toHaveLength(1);
  });

  it("is cleared when the dialog closes", async () => {
    await openReviewWithFullDisk();
    await pressButton("More");
    await pressButton("Delete session");
    await pressButton("Delete");
    await screen.findByText(ERROR_MESSAGE);

    await pressButton("Cancel");
    await pressButton("Delete session");

    expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
  });

  it("is shown as a toast when the dialog has already closed", async () => {
    const app = await openReview();
    let rejectWrite = (_error: Error): void => undefined;
    jest.spyOn(app.database, "write").mockReturnValue(
      new Promise((_resolve, reject) => {
        rejectWrite = reject;
      }),
    );
    await renameSession("Glassy");
    await pressButton("Cancel");
    await pressButton("Discard");

    await act(async () => rejectWrite(new Error("disk full")));

    expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

it("asks before it discards a typed name", async () => {
  await openReview();
  await pressButton("Rename session");
  fireEvent.changeText(screen.getByLabelText("Session name"), "Glassy");
  await pressButton("Cancel");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("asks about a typed name without presenting a second modal", async () => {
  await openReview();
  await pressButton("Rename session");
  fireEvent.changeText(screen.getByLabelText("Session name"), "Levante");
  await pressButton("Cancel");

  expect(screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(1);
});

it("marks a saved session as reviewed and shows the history", async () => {
  const app = await openReview(createRidePhone({ state: "ended" }));
  await pressButton("Save session");

  await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe("Sessions"));
  expect(await findSession(app.database, app.session.id)).toMatchObject({ state: "reviewed" });
});

it("deletes a session only after the confirmation", async () => {
  const app = await openReview();
  await pressButton("More");
  await pressButton("Delete session");
  expect(await findSession(app.database, app.session.id)).not.toBeNull();

  await pressButton("Delete");

  await waitFor(() => expect(app.navigation.getCurrentRoute()?.name).toBe("Home"));
  expect(await findSession(app.database, app.session.id)).toBeNull();
});

it("exports the track and the attempts as GPX", async () => {
  const app = await openReview();
  await pressButton("More");
  await pressButton(/^Export GPX/);

  await waitFor(() =>
    expect(app.controls.sharing.store.getState().items).toMatchObject([
      {
        fileName: "sunday-poniente-2026-05-16.gpx",
        content: expect.stringMatching(/Back roll \(Landed\).*<gpxtpx:hr>140</s),
      },
    ]),
  );
});

it("shows the pins, stats and attempts without tiles", async () => {
  const ride = createRidePhone();
  ride.phone.controls.map.store.setState({ areTilesFailing: true });
  await openReview(ride);

  expect(screen.getByTestId("map-pin")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance 4.8 km")).toBeOnTheScreen();
  expect(screen.getByText("1 of 1 landed")).toBeOnTheScreen();
});

it("explains a missing route", async () => {
  const session = buildSession();
  const app = await renderApp({ sessions: [session] });
  await app.navigate("SessionReview", { sessionId: session.id });

  expect(
    await screen.findByText("Location was off, or there was no GPS signal."),
  ).toBeOnTheScreen();
});

it("loads the track once the phone is back online", async () => {
  const { phone, session } = createRidePhone();
  const app = await renderApp(phone);
  act(() => app.controls.network.setConnected(false));
  await app.navigate("SessionReview", { sessionId: session.id });
  await screen.findByText(/The full route loads once/);

  act(() => app.controls.network.setConnected(true));

  expect(await screen.findByText(/^14:06 · 28.8/)).toBeOnTheScreen();
});

it("sends a refused change again on retry", async () => {
  const app = await openReview();
  app.api.handle("PATCH /sessions/{id}", () => createErrorResponse(400, "invalid_request"));
  await renameSession("Glassy");
  await screen.findByText(/not synced. Its times, route or tricks weren’t accepted/);

  app.api.handle("PATCH /sessions/{id}", () => undefined);
  await pressButton("Try again");

  await waitFor(() => expect(app.api.listRequests("PATCH /sessions/{id}")).toHaveLength(2));
  expect(screen.queryByText(/not synced/)).toBeNull();
});

it("says that a session is gone", async () => {
  const app = await renderApp();
  await app.navigate("SessionReview", { sessionId: "deleted" });

  expect(await screen.findByText("This session is gone")).toBeOnTheScreen();
});
