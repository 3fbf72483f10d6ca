import { expect, it, jest } from "@jest/globals";
import { getTrick } from "@spindrift/catalog";
import { DAY_MS } from "@spindrift/domain";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildAttempt, buildPaidProfile, buildPlan, buildSession } from "../../../test/builders";
import { createForecastPhone } from "../../../test/forecast";
import { renderApp } from "../../../test/renderApp";
import { historyQuery } from "../analytics";

const NOW = Date.parse("2026-06-15T10:10Z");
const session = buildSession({ startedAt: NOW - 2 * DAY_MS });
const oldSession = buildSession({ startedAt: NOW - 31 * DAY_MS });

/** `results` has one letter for each attempt in order: L for landed and B for bailed. */
function createAttempts(owner, trickId, results) {
  return [...results].map((letter, index) =>
    buildAttempt(owner, {
      trickId,
      result: letter === "L" ? "landed" : "bailed",
      at: owner.startedAt + index * 60_000,
    }),
  );
}

const HISTORY = {
  sessions: [session, oldSession],
  attempts: [
    ...createAttempts(session, "kite-sent-jump", "BLLLLLL"),
    ...createAttempts(session, "kite-back-roll", "LLB"),
    ...createAttempts(oldSession, "kite-back-roll", "BBBB"),
    ...createAttempts(oldSession, "kite-sent-jump", "L"),
  ],
};

async function navigateToBriefing(data = {}) {
  const app = await renderApp(createForecastPhone({ profile: buildPaidProfile(), ...data }));
  await app.navigate("Briefing");
  return app;
}

async function openBriefing(data = {}) {
  const app = await navigateToBriefing(data);
  await screen.findByText("Recent bails");
  return app;
}

it("shows a skeleton while the history loads", async () => {
  jest.spyOn(historyQuery, "read").mockReturnValueOnce(new Promise(() => undefined));

  await navigateToBriefing();

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("reads the history again after a failure", async () => {
  jest.spyOn(historyQuery, "read").mockRejectedValueOnce(new Error("disk I/O error"));
  await navigateToBriefing();
  await screen.findByText("Your sessions couldn’t be read from this phone.");

  fireEvent.press(screen.getByText("Try again"));

  expect(await screen.findByText("Recent bails")).toBeOnTheScreen();
});

it("lists a bail of the last 30 days with its coaching cue", async () => {
  await openBriefing(HISTORY);

  expect(screen.getByText("3 attempts, last on 13 Jun")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bails 1")).toBeOnTheScreen();
  expect(screen.getByText(getTrick("kite-back-roll").coachingCue)).toBeOnTheScreen();
});

it("gives the reason for the first trick", async () => {
  await openBriefing(HISTORY);

  expect(
    screen.getByText("It leads into Back roll, and you landed 6 of 7 in the last 30 days."),
  ).toBeOnTheScreen();
});

it("says what a trick needs to turn gold", async () => {
  await openBriefing(HISTORY);

  expect(screen.getByText("3 more landings. It can turn gold today.")).toBeOnTheScreen();
});

it("starts the session on the first trick", async () => {
  const app = await openBriefing(HISTORY);

  fireEvent.press(screen.getByRole("button", { name: "Start session" }));

  expect(app.navigation.getCurrentRoute()).toMatchObject({
    name: "StartSession",
    params: { sport: "kite", firstTrickId: "kite-sent-jump" },
  });
});

it("offers to send today's plan to the watch", async () => {
  await openBriefing({ plans: [buildPlan({ plannedAt: NOW })] });

  expect(screen.getByRole("button", { name: "Send to watch" })).toBeOnTheScreen();
});

it("leads to the planner without a plan", async () => {
  const app = await openBriefing();

  fireEvent.press(screen.getByRole("button", { name: "Make a plan" }));

  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: "Planner" });
});

it("shows a free rider a labelled example without their own attempts", async () => {
  await openBriefing({ ...HISTORY, profile: undefined });

  expect(screen.getByText(/^This is a sample rider’s day/)).toBeOnTheScreen();
  expect(screen.queryByText("3 attempts, last on 13 Jun")).toBeNull();
});
