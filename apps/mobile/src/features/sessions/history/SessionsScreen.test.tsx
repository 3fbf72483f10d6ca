import { expect, it } from "@jest/globals";
import { DAY_MS } from "@spindrift/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildAttempt, buildSession } from "../../../../test/builders";
import { createErrorResponse } from "../../../../test/fakeApi";
import { pressButton } from "../../../../test/interactions";
import {
  createTestPhone,
  type RiderData,
  START_TIME,
  type TestPhone,
} from "../../../../test/phone";
import { renderApp } from "../../../../test/renderApp";
import { importSession } from "../../../repositories/sessions";
import { FIRST_HISTORY_CURSOR, listHistoryPage } from "../queries";

async function openHistory(data: RiderData | TestPhone = {}) {
  const app = await renderApp(data);
  await app.navigate("Tabs", { screen: "Sessions" });
  return app;
}

it("invites a rider without sessions to start one", async () => {
  await openHistory();
  expect(await screen.findByText("Your first session starts here")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start session" })).toBeOnTheScreen();
});

it("dates a Brisbane session at 2025-08-24T21:00Z on Monday 25 August", async () => {
  const startedAt = Date.parse("2025-08-24T21:00Z");
  await openHistory({ sessions: [buildSession({ startedAt, timeZone: "Australia/Brisbane" })] });
  expect(
    await screen.findByRole("button", { name: /^Morning kite · Mon 25 Aug/ }),
  ).toBeOnTheScreen();
});

it("heads a session with its local month", async () => {
  const startedAt = Date.parse("2025-08-31T21:00Z");
  await openHistory({ sessions: [buildSession({ startedAt, timeZone: "Australia/Brisbane" })] });
  expect(await screen.findByText("September 2025")).toBeOnTheScreen();
});

it("counts the landings of a session", async () => {
  const session = buildSession();
  const attempts = [buildAttempt(session), buildAttempt(session, { result: "bailed" })];
  await openHistory({ sessions: [session], attempts });
  expect(await screen.findByRole("button", { name: /· 1 of 2 landed/ })).toBeOnTheScreen();
});

it("filters by sport", async () => {
  const sessions = [
    buildSession({ name: "Poniente" }),
    buildSession({ name: "Glassy", sport: "surf" }),
  ];
  await openHistory({ sessions });

  fireEvent.press(await screen.findByRole("radio", { name: "Surf" }));

  await screen.findByText(/^1 session/);
  expect(screen.getByText("Glassy")).toBeOnTheScreen();
  expect(screen.queryByText("Poniente")).toBeNull();
});

it("totals the last four weeks of the chosen sport", async () => {
  const phone = createTestPhone({
    sessions: [
      buildSession({ startedAt: START_TIME - DAY_MS }),
      buildSession({ startedAt: START_TIME - 2 * DAY_MS, sport: "surf" }),
      buildSession({ startedAt: START_TIME - 40 * DAY_MS, sport: "surf" }),
    ],
  });
  phone.controls.clock.setTime(START_TIME);
  await openHistory(phone);
  await screen.findByLabelText("Sessions 2");

  fireEvent.press(await screen.findByRole("radio", { name: "Surf" }));

  expect(await screen.findByLabelText("Sessions 1")).toBeOnTheScreen();
});

it("opens the review of a session", async () => {
  const session = buildSession({ name: "Poniente" });
  const app = await openHistory({ sessions: [session] });
  await pressButton(/^Poniente/);
  await screen.findByText("Attempts");
  expect(app.navigation.getCurrentRoute()?.params).toEqual({ sessionId: session.id });
});

it("shows an offline session as waiting until it has synced", async () => {
  const app = await openHistory();
  act(() => app.controls.network.setConnected(false));
  await act(() => importSession(app.database, buildSession(), [], []));
  await screen.findByText("Waiting to sync");
  expect(screen.getByText("You’re offline. Sessions still record.")).toBeOnTheScreen();

  act(() => app.controls.network.setConnected(true));

  expect(await screen.findByRole("button", { name: /· Synced/ })).toBeOnTheScreen();
});

it("keeps a refused session and marks it", async () => {
  const app = await openHistory();
  app.api.handle("POST /sessions", () => createErrorResponse(400, "invalid_request"));
  await act(() => importSession(app.database, buildSession(), [], []));
  expect(await screen.findByText("Not synced")).toBeOnTheScreen();
});

it("pulls new sessions on refresh", async () => {
  const app = await openHistory({ sessions: [buildSession({ name: "Poniente" })] });
  await screen.findByText("Poniente");
  const session = buildSession({ name: "Levante" });
  app.api.publishChanges({ kind: "session", id: session.id, data: session });

  await act(() =>
    screen.getByTestId("session-history").findByType(RefreshControl).props.onRefresh(),
  );

  expect(await screen.findByText("Levante")).toBeOnTheScreen();
});

it("pages through sessions with one start time without a gap or a repeat", async () => {
  const sessions = Array.from({ length: 45 }, () => buildSession());
  const { database } = await renderApp({ sessions });

  const firstPage = await listHistoryPage(database, null, FIRST_HISTORY_CURSOR);
  const secondPage = await listHistoryPage(
    database,
    null,
    firstPage.at(-1) ?? FIRST_HISTORY_CURSOR,
  );

  const actualIds = [...firstPage, ...secondPage].map(({ id }) => id);
  expect(actualIds.sort()).toEqual(sessions.map(({ id }) => id).sort());
});

it("totals a month once its last page has loaded", async () => {
  await openHistory({ sessions: Array.from({ length: 45 }, () => buildSession()) });
  const list = await screen.findByTestId("session-history");
  expect(screen.queryByText(/sessions ·/)).toBeNull();

  fireEvent(list, "endReached");

  expect(await screen.findByText(/^45 sessions · 45:00/)).toBeOnTheScreen();
});
