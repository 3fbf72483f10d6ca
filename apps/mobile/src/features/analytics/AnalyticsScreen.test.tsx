import { describe, expect, it, jest } from "@jest/globals";
import { DAY_MS, sumSessions } from "@spindrift/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildAttempt,
  buildMark,
  buildPaidProfile,
  buildSession,
  buildSpot,
  buildTrack,
} from "../../../test/builders";
import { createForecastPhone, HOME_SPOT, serveForecast } from "../../../test/forecast";
import { pressButton } from "../../../test/interactions";
import { createNodeSqlite } from "../../../test/nodeSqlite";
import { renderApp } from "../../../test/renderApp";
import { openAccountDatabase } from "../../db/accountDatabase";
import { saveRows } from "../../db/table";
import { attemptTable, markTable, sessionTable } from "../../db/tables";
import { refreshBagEntries } from "../../repositories/bag";
import { hasMetricValue } from "./formatFigures";
import { historyQuery } from "./queries";

const YESTERDAY = Date.parse("2026-06-14T10:00Z");
const REEF = buildSpot({ name: "Reef" });
const WIND = { gustKt: 26, windDir: 270, waveM: null, periodS: null, tideM: null };

function createSession(ageDays, spot, windKt = 18, overrides = {}) {
  const startedAt = YESTERDAY - ageDays * DAY_MS;
  return buildSession({
    startedAt,
    spotId: spot.id,
    conditions: { ...WIND, windKt },
    ...overrides,
  });
}

function createAttempts(session, landedCount, overrides = {}) {
  return Array.from({ length: 10 }, (_, index) =>
    buildAttempt(session, { result: index < landedCount ? "landed" : "bailed", ...overrides }),
  );
}

const homeSessions = [0, 7, 14].map((ageDays) => createSession(ageDays, HOME_SPOT, 21));
const reefSessions = [21, 28, 35].map((ageDays) => createSession(ageDays, REEF, 14));
const SEASON = {
  sessions: [...homeSessions, ...reefSessions],
  attempts: [
    ...homeSessions.flatMap((session) => createAttempts(session, 8, { lat: 36.02, lon: -5.6356 })),
    ...reefSessions.flatMap((session) => createAttempts(session, 5)),
  ],
};

function createMemberPhone(data = {}) {
  return createForecastPhone({ profile: buildPaidProfile(), spots: [HOME_SPOT, REEF], ...data });
}

async function openAnalytics(phone) {
  const app = await renderApp(phone);
  await app.navigate("Analytics");
  return app;
}

describe("the history query", () => {
  async function readHistory({ sessions, attempts, marks = [] }) {
    const database = await openAccountDatabase(createNodeSqlite(), "rider");
    await database.write(async (transaction) => {
      await saveRows(transaction, sessionTable, sessions);
      await saveRows(transaction, attemptTable, attempts);
      await saveRows(transaction, markTable, marks);
      await refreshBagEntries(transaction, ["kite-back-roll"]);
    });
    return historyQuery.read(database);
  }

  const listPoints = async (data) => (await readHistory(data)).map(({ points }) => points);

  it("counts each session's attempts and reads its wind", async () => {
    expect((await readHistory(SEASON)).at(-1)).toMatchObject({
      dayKey: "2026-06-14",
      windKt: 21,
      attemptCount: 10,
      landedCount: 8,
    });
  });

  it("credits a card to the first landing and its gold to the third session", async () => {
    expect(await listPoints(SEASON)).toEqual([3, 0, 1.5, 0, 0, 0]);
  });

  it("credits gold to the tenth landing when that follows the third session", async () => {
    const attempts = SEASON.sessions.flatMap((session) => createAttempts(session, 2));
    expect(await listPoints({ ...SEASON, attempts })).toEqual([3, 0, 0, 0, 1.5, 0]);
  });

  it("credits no card that an earlier mark dealt", async () => {
    const marks = [buildMark("kite-back-roll", { markedAt: YESTERDAY - 99 * DAY_MS })];
    expect(await listPoints({ ...SEASON, marks })).toEqual([0, 0, 1.5, 0, 0, 0]);
  });
});

it("shows a skeleton while the history loads", async () => {
  jest.spyOn(historyQuery, "read").mockReturnValueOnce(new Promise(() => undefined));

  await openAnalytics(createMemberPhone());

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("reads the history again after a failure", async () => {
  jest.spyOn(historyQuery, "read").mockRejectedValueOnce(new Error("disk I/O error"));
  await openAnalytics(createMemberPhone());
  await screen.findByText("Your sessions couldn’t be read from this phone.");

  fireEvent.press(screen.getByText("Try again"));

  expect(await screen.findByText("Your numbers start with a session")).toBeOnTheScreen();
});

it("recommends no spot from the rates of different sports", async () => {
  const wakeSessions = reefSessions.map((session) => ({ ...session, sport: "wake" }));
  await openAnalytics(
    createMemberPhone({ ...SEASON, sessions: [...homeSessions, ...wakeSessions] }),
  );

  expect(await screen.findByText(/50% elsewhere\. That mixes your sports/)).toBeOnTheScreen();
});

it("counts a landing rate of 0% as a result", () => {
  expect(hasMetricValue("landingRate", { ...sumSessions([]), attemptCount: 10 })).toBe(true);
});

it("names the best wind and the best spot with their rates", async () => {
  await openAnalytics(createMemberPhone(SEASON));

  expect(await screen.findByText(/^You land 80% in 20–23\skt, against 50%/)).toBeOnTheScreen();
  expect(screen.getByText(/^You land 80% at Los Lances, against 50%/)).toBeOnTheScreen();
});

it("says what unlocks a comparison when the period is too thin", async () => {
  await openAnalytics(createMemberPhone(SEASON));

  fireEvent.press(await screen.findByRole("tab", { name: "30 days" }));

  expect(await screen.findByText(/^To compare spots.*You have 1 of 2 so far/)).toBeOnTheScreen();
});

it("matches the forecast to the rider's best wind", async () => {
  const phone = createMemberPhone(SEASON);
  serveForecast(phone, { windKt: 21 });
  await openAnalytics(phone);

  expect(await screen.findAllByText(/^You land 80% in 20–23\skt · 30 attempts/)).toHaveLength(3);
});

it("steps through the trend chart with a screen reader", async () => {
  await openAnalytics(createMemberPhone(SEASON));
  const chart = await screen.findByRole("slider", { name: "Time on the water by week" });

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(chart).toHaveAccessibilityValue({ text: /^Week of 1 Jun: 1\.0\sh, 1 session$/ });
});

describe("the heatmap", () => {
  it("loads only the tracks of its spot and period", async () => {
    const withTrack = { pointCount: 60 };
    const included = [0, 1].map((ageDays) => createSession(ageDays, HOME_SPOT, 18, withTrack));
    const excluded = [
      createSession(2, REEF, 18, withTrack),
      createSession(200, HOME_SPOT, 18, withTrack),
    ];
    const phone = createMemberPhone({ sessions: [...included, ...excluded] });
    phone.api.handle("GET /sessions/{id}/track", () => ({ points: buildTrack(YESTERDAY, 60) }));

    await openAnalytics(phone);
    await screen.findByText("Latest 2 tracks");

    const paths = phone.api.listRequests("GET /sessions/{id}/track").map(({ path }) => path);
    expect(paths.sort()).toEqual(included.map(({ id }) => `/sessions/${id}/track`).sort());
  });

  it("says where the landings cluster", async () => {
    await openAnalytics(createMemberPhone(SEASON));

    fireEvent.press(await screen.findByRole("tab", { name: "Landings" }));

    expect(
      await screen.findByText(/^You log the most landings about 500\sm W of/),
    ).toBeOnTheScreen();
    expect(screen.getByText("24 landings")).toBeOnTheScreen();
  });
});

it("invites a member without sessions to log one", async () => {
  await openAnalytics(createMemberPhone());

  expect(await screen.findByText("Your numbers start with a session")).toBeOnTheScreen();
});

describe("a free rider", () => {
  it("sees a labelled example without their own figures", async () => {
    await openAnalytics(createForecastPhone(SEASON));

    expect(await screen.findByText(/^This is a sample rider’s season/)).toBeOnTheScreen();
    expect(await screen.findByText(/^You ride the most/)).toBeOnTheScreen();
    expect(screen.queryByText(/^You land .* at Los Lances/)).toBeNull();
  });

  it("is offered the upgrade", async () => {
    await openAnalytics(createForecastPhone());

    await pressButton("Unlock my analytics");

    expect(await screen.findByRole("button", { name: "See offers" })).toBeOnTheScreen();
  });
});
