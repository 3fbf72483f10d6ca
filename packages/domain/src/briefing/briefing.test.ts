import { getSportTricks, getTrick } from "@spindrift/catalog";
import { describe, expect, it } from "vitest";

import { createBag, RATED_TALLIES } from "../../test/history";
import { createSnapshot, NOON, repeatHour, TARIFA } from "../../test/snapshots";
import { createHistory } from "../analytics";
import { computeOutlook } from "../conditions";
import { findMissingPrerequisites } from "../progression/prerequisites";
import { HOUR_MS } from "../time";
import { createBriefing } from "./briefing";

const BASE_ENTRIES = Object.fromEntries(
  findMissingPrerequisites(getTrick("kite-back-roll"), new Set(), getTrick).map(({ id }) => [
    id,
    {},
  ]),
);

function createOutlook(hours) {
  const spot = { ...TARIFA, sportRanges: [] };
  return computeOutlook("kite", { spot, snapshot: createSnapshot(hours), now: NOON });
}

function createAttempts(trickId, landedCount, attemptCount, lastResult = "landed") {
  return { trickId, landedCount, attemptCount, lastResult, lastAttemptAt: NOON };
}

function buildTestBriefing({ entries = {}, ...overrides } = {}) {
  return createBriefing({
    sport: "kite",
    tricks: getSportTricks("kite"),
    bag: createBag({ ...BASE_ENTRIES, ...entries }),
    history: createHistory(RATED_TALLIES, [], () => undefined),
    tallies: [],
    outlook: createOutlook(repeatHour(6, { windKt: 21 })),
    planTrickIds: ["kite-pop", "kite-back-roll"],
    goalTrickId: null,
    ...overrides,
  });
}

const listIds = (items) => items.map(({ trick }) => trick.id);

describe("conditions", () => {
  it("gives the rider's record in the current wind", () => {
    expect(buildTestBriefing().windGroup).toMatchObject({
      rate: 0.8,
      totals: { attemptCount: 30 },
    });
  });

  it("gives the record of the window's wind when the current wind differs", () => {
    const hours = [...repeatHour(3, { windKt: 15 }), ...repeatHour(3, { windKt: 21 })];
    expect(buildTestBriefing({ outlook: createOutlook(hours) })).toMatchObject({
      conditions: { windKt: 15 },
      windGroup: { key: { minKt: 20 }, rate: 0.8 },
    });
  });

  it("withholds the record in a wind that the rider has not ridden", () => {
    expect(buildTestBriefing({ outlook: createOutlook(repeatHour(6)) }).windGroup).toBeNull();
  });

  it("prefers the day's best window to its first", () => {
    const hours = [
      ...repeatHour(2, { windKt: 17 }),
      ...repeatHour(2, { windKt: 2 }),
      ...repeatHour(2, { windKt: 21 }),
    ];
    expect(buildTestBriefing({ outlook: createOutlook(hours) }).window.startsAt).toBe(
      NOON + 4 * HOUR_MS,
    );
  });

  it("prefers today's window to a better one tomorrow", () => {
    const hours = [
      ...repeatHour(3, { windKt: 17 }),
      ...repeatHour(21, { windKt: 2 }),
      ...repeatHour(3, { windKt: 21 }),
    ];
    expect(buildTestBriefing({ outlook: createOutlook(hours) }).window.startsAt).toBe(NOON);
  });

  it("chooses tricks for the next window while it is calm", () => {
    const hours = [...repeatHour(4, { windKt: 2 }), ...repeatHour(3, { windKt: 21 })];
    expect(buildTestBriefing({ outlook: createOutlook(hours) })).toMatchObject({
      window: { startsAt: NOON + 4 * HOUR_MS, endsAt: NOON + 7 * HOUR_MS, isBestWind: true },
      conditions: { windKt: 21 },
    });
  });

  it("checks no trick against the conditions without a spot", () => {
    expect(buildTestBriefing({ outlook: null })).toMatchObject({
      conditions: null,
      unsuitableTricks: [],
    });
  });
});

describe("the plan", () => {
  it("omits a trick that a later release added", () => {
    const { planTricks } = buildTestBriefing({ planTrickIds: ["kite-unreleased", "kite-pop"] });
    expect(planTricks.map(({ id }) => id)).toEqual(["kite-pop"]);
  });

  it("names the tricks that the wind does not suit", () => {
    const outlook = createOutlook(repeatHour(6, { windKt: 27, gustKt: 30 }));
    const { unsuitableTricks } = buildTestBriefing({ outlook, planTrickIds: ["kite-back-roll"] });
    expect(unsuitableTricks.map(({ id }) => id)).toEqual(["kite-back-roll"]);
  });

  it("is suggested when the rider has none, with the goal in it", () => {
    const { planTricks } = buildTestBriefing({ planTrickIds: null, goalTrickId: "kite-back-roll" });
    expect(planTricks.map(({ id }) => id)).toContain("kite-back-roll");
  });
});

describe("recent bails", () => {
  const tallies = [
    createAttempts("kite-pop", 9, 10, "bailed"),
    createAttempts("kite-back-roll", 2, 8),
    createAttempts("kite-sent-jump", 5, 10),
    createAttempts("wake-raley", 0, 20, "bailed"),
  ];

  it("lists what was bailed last time or mostly, most bails first", () => {
    expect(listIds(buildTestBriefing({ tallies }).recentBails)).toEqual([
      "kite-back-roll",
      "kite-pop",
    ]);
  });

  it("counts the attempts of the sport only", () => {
    expect(buildTestBriefing({ tallies }).recentAttemptCount).toBe(28);
  });
});

it("lists the tricks close to gold, those that can turn today first", () => {
  const entries = {
    "kite-pop": { landCount: 12, sessionCount: 1 },
    "kite-sent-jump": { landCount: 7, sessionCount: 4 },
    "kite-back-roll": { landCount: 11, sessionCount: 2 },
    "kite-chop-hop": { landCount: 5, sessionCount: 3 },
    "kite-slide-turn": { landCount: 10, sessionCount: 3, state: "mastered" },
  };
  expect(
    buildTestBriefing({ entries }).nearGoldTricks.map((item) => [
      item.trick.id,
      item.remainingLandCount,
      item.remainingSessionCount,
    ]),
  ).toEqual([
    ["kite-back-roll", 1, 1],
    ["kite-sent-jump", 3, 1],
    ["kite-pop", 2, 2],
  ]);
});

describe("the goal", () => {
  it("gives the next step and the tricks left", () => {
    expect(buildTestBriefing({ goalTrickId: "kite-popped-back-roll" }).goalStep).toMatchObject({
      next: { id: "kite-back-roll" },
      remainingCount: 2,
    });
  });

  it("has no next step once it is landed", () => {
    expect(buildTestBriefing({ goalTrickId: "kite-pop" }).goalStep).toMatchObject({ next: null });
  });
});

describe("the first trick", () => {
  const tallies = [createAttempts("kite-sent-jump", 7, 10), createAttempts("kite-chop-hop", 9, 10)];
  const suggest = (overrides) => {
    const { firstTrick } = buildTestBriefing(overrides);
    return firstTrick && [firstTrick.trick.id, firstTrick.reason];
  };

  it("is a reliable lead-up to the goal", () => {
    expect(suggest({ tallies, goalTrickId: "kite-back-roll" })).toEqual([
      "kite-sent-jump",
      "leadUp",
    ]);
  });

  it("is otherwise a reliable trick that can turn gold today", () => {
    const entries = { "kite-sent-jump": { landCount: 7, sessionCount: 2 } };
    expect(suggest({ tallies, entries })).toEqual(["kite-sent-jump", "nearGold"]);
  });

  it("is otherwise the most reliable trick of the hardest band", () => {
    expect(suggest({ tallies })).toEqual(["kite-chop-hop", "reliable"]);
  });

  it.each([
    ["three attempts", createAttempts("kite-sent-jump", 3, 3)],
    ["a rate below 70%", createAttempts("kite-sent-jump", 6, 9)],
    ["a bail last time", createAttempts("kite-sent-jump", 9, 10, "bailed")],
  ])("is the plan's warm-up when the only candidate has %s", (_, attempts) => {
    expect(suggest({ tallies: [attempts] })).toEqual(["kite-pop", "warmUp"]);
  });

  it("skips a locked trick of the plan", () => {
    const planTrickIds = ["kite-popped-back-roll", "kite-back-roll"];
    expect(suggest({ planTrickIds })).toEqual(["kite-back-roll", "unlocked"]);
  });

  it("is withheld when the wind suits no candidate", () => {
    const outlook = createOutlook(repeatHour(6, { windKt: 27, gustKt: 30 }));
    expect(suggest({ outlook, planTrickIds: ["kite-back-roll"] })).toBeNull();
  });
});
