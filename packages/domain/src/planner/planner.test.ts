import { getSportTricks, getTrick } from "@spindrift/catalog";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { findMissingPrerequisites } from "../progression/prerequisites";
import { compareBands, getTrickState } from "../progression/trickState";
import { SPORTS } from "../types";
import { generatePlan, isTrickSuitable } from "./planner";

const GOOD_DAY = { windKt: 18, gustKt: 22, windDir: 270, waveM: 1.2, periodS: 9, tideM: null };
const CALM_DAY = { ...GOOD_DAY, windKt: 2, gustKt: 3, waveM: 0.1 };

/** The bag holds `tricks` and their prerequisites. */
function createBag(tricks, state = "landed") {
  const ids = tricks
    .flatMap((trick) => [...findMissingPrerequisites(trick, new Set(), getTrick), trick])
    .map((trick) => trick.id);
  return new Map(
    ids.map((trickId) => [trickId, { trickId, state, firstLandedAt: 1, landCount: 1 }]),
  );
}

function listBand(sport, band) {
  return getSportTricks(sport).filter((trick) => trick.band === band && !trick.earlyAccess);
}

function createPlan(sport, bag, overrides = {}) {
  const tricks = getSportTricks(sport);
  const defaults = { conditions: GOOD_DAY, recentlyBailedIds: new Set(), isPaid: false };
  return generatePlan({ tricks, bag, ...defaults, ...overrides });
}

const listIds = ({ items }) => items.map(({ trick }) => trick.id);
const listBands = ({ items }) => items.map(({ trick }) => trick.band);
const listReasons = ({ items }) => items.map(({ reason }) => reason);

describe.each(SPORTS)("a %s plan", (sport) => {
  it("gives a rider with an empty bag three Grom tricks", () => {
    expect(listBands(createPlan(sport, new Map()))).toEqual(["grom", "grom", "grom"]);
  });

  it("gives a beginner nothing above Am", () => {
    const plan = createPlan(sport, createBag(listBand(sport, "grom").slice(0, 6)));

    expect(["grom", "am"]).toEqual(expect.arrayContaining(listBands(plan)));
  });

  it("gives an intermediate two warm-ups and six new tricks", () => {
    const bag = createBag([...listBand(sport, "grom"), ...listBand(sport, "am").slice(0, 12)]);

    expect(listReasons(createPlan(sport, bag))).toEqual([
      ...Array(2).fill("warmUp"),
      ...Array(6).fill("upNext"),
    ]);
  });

  it("gives an expert only Advanced and Pro tricks", () => {
    const plan = createPlan(sport, createBag(listBand(sport, "pro").slice(0, 8)));

    expect(["advanced", "pro"]).toEqual(expect.arrayContaining(listBands(plan)));
  });
});

describe("with many qualifying tricks", () => {
  const bag = createBag([...listBand("kite", "grom"), ...listBand("kite", "am").slice(0, 12)]);
  const defaultIds = listIds(createPlan("kite", bag));
  const omittedTrick = getSportTricks("kite").findLast(
    (trick) =>
      getTrickState(trick, bag) === "available" &&
      isTrickSuitable(trick, GOOD_DAY) &&
      !trick.earlyAccess &&
      trick.nextIds.length > 0 &&
      !defaultIds.includes(trick.id),
  );

  it("prefers the goal", () => {
    const { items } = createPlan("kite", bag, { goalTrickId: omittedTrick.id });

    expect(items).toContainEqual({ trick: omittedTrick, reason: "goal" });
  });

  it("prefers a trick on the goal's path", () => {
    const { items } = createPlan("kite", bag, { goalTrickId: omittedTrick.nextIds[0] });

    expect(items).toContainEqual({ trick: omittedTrick, reason: "goalPath" });
  });

  it("prefers a recently bailed trick", () => {
    const { items } = createPlan("kite", bag, { recentlyBailedIds: new Set([omittedTrick.id]) });

    expect(items).toContainEqual({ trick: omittedTrick, reason: "recentBail" });
  });

  it("warms up with prerequisites of the plan's new tricks", () => {
    const tricks = createPlan("kite", bag).items.map(({ trick }) => trick);

    const prerequisiteIds = tricks.slice(2).flatMap((trick) => trick.prerequisiteIds);

    expect(prerequisiteIds).toEqual(expect.arrayContaining([tricks[0].id, tricks[1].id]));
  });

  it("warms up with the most landed trick rather than the hardest", () => {
    const expertBag = createBag(listBand("wake", "pro").slice(0, 8));
    const { id } = listBand("wake", "advanced").find((trick) => expertBag.has(trick.id));
    expertBag.get(id).landCount = 9;

    expect(listIds(createPlan("wake", expertBag))[0]).toBe(id);
  });

  it("fills the plan with landed tricks when no new ones are left", () => {
    const plan = createPlan("kite", createBag(getSportTricks("kite")));

    expect(listReasons(plan)).toEqual([...Array(2).fill("warmUp"), ...Array(6).fill("roadToGold")]);
  });

  it("regenerates with tricks that were not shown", () => {
    const regeneratedIds = listIds(createPlan("kite", bag, { shownIds: new Set(defaultIds) }));

    expect(regeneratedIds.filter((id) => defaultIds.includes(id))).toEqual([]);
  });
});

describe("with few qualifying tricks", () => {
  const gromTricks = listBand("kite", "grom");

  it("fills up from a mastered bag", () => {
    const plan = createPlan("kite", createBag(getSportTricks("kite"), "mastered"));

    expect(listReasons(plan)).toEqual(["warmUp", "warmUp", "fromBag"]);
  });

  it("marks tricks that need other conditions", () => {
    const plan = createPlan("kite", createBag(gromTricks), { conditions: CALM_DAY });

    expect(plan.isFilledUp).toBe(true);
    expect(listReasons(plan)).toContain("outsideConditions");
  });

  it("skips the conditions filter when conditions are unknown", () => {
    expect(createPlan("kite", createBag(gromTricks), { conditions: null }).items).toHaveLength(8);
  });
});

it("holds the plan rules for any bag and wind", () => {
  const bagTricks = fc.subarray([...getSportTricks("kite")], { maxLength: 12 });
  const state = fc.constantFrom("landed", "mastered");
  fc.assert(
    fc.property(bagTricks, state, fc.nat(45), (tricks, state, windKt) => {
      const bag = createBag(tricks, state);
      const conditions = { ...GOOD_DAY, windKt };
      const { items, isFilledUp } = createPlan("kite", bag, { conditions });
      const planned = items.map(({ trick }) => trick);
      const warmUpCount = Math.min(2, planned.filter((trick) => bag.has(trick.id)).length);
      const afterWarmUps = planned.slice(warmUpCount);

      expect(new Set(planned).size).toBeGreaterThanOrEqual(3);
      expect(planned.length).toBeLessThanOrEqual(8);
      expect(planned.some((trick) => trick.earlyAccess)).toBe(false);
      expect(afterWarmUps).toEqual([...afterWarmUps].sort(compareBands));
      if (isFilledUp) return;
      for (const trick of planned) {
        expect(["available", "landed"]).toContain(getTrickState(trick, bag));
        expect(isTrickSuitable(trick, conditions)).toBe(true);
      }
    }),
  );
});
