import { describe, expect, it } from "@jest/globals";
import { allTricks } from "@spindrift/catalog";
import { type CardAward, deriveBag } from "@spindrift/domain";
import fc from "fast-check";

import { buildMark } from "../../../../test/builders";
import { planRevealSteps } from "./revealSteps";

// Each is worth 10 points, and level 2 needs 57.
const proIds = allTricks.filter(({ band }) => band === "pro").map(({ id }) => id);

function buildBag(trickIds: string[]) {
  return deriveBag(
    trickIds.map((trickId) => buildMark(trickId)),
    [],
  );
}

function buildAwards(trickIds: string[]): CardAward[] {
  return trickIds.map((trickId) => ({ trickId, kind: "card" }));
}

describe("planRevealSteps", () => {
  it("deals several new cards as one step, hardest first", () => {
    const steps = planRevealSteps(buildAwards(["kite-water-start", "kite-kgb"]), buildBag([]));

    expect(steps).toMatchObject([
      { kind: "cards", tricks: [{ id: "kite-kgb" }, { id: "kite-water-start" }], points: 11 },
    ]);
  });

  it("awards half the band's points for a gold card", () => {
    const steps = planRevealSteps(
      [{ trickId: "kite-back-roll", kind: "gold" }],
      buildBag(["kite-back-roll"]),
    );

    expect(steps).toMatchObject([{ kind: "gold", points: 1.5 }]);
  });

  it("ends with the level when the cards cross its threshold", () => {
    const steps = planRevealSteps(buildAwards(proIds.slice(5, 6)), buildBag(proIds.slice(0, 6)));

    expect(steps).toMatchObject([
      { kind: "cards" },
      { kind: "level", progress: { level: 2, points: 60 } },
    ]);
  });

  it("leaves a level-up to the queued batch that earns it", () => {
    const steps = planRevealSteps(
      buildAwards(proIds.slice(4, 5)),
      buildBag(proIds.slice(0, 6)),
      buildAwards(proIds.slice(5, 6)),
    );

    expect(steps.map(({ kind }) => kind)).toEqual(["cards"]);
  });

  it("counts the tricks that a card makes available", () => {
    expect(planRevealSteps(buildAwards(["kite-water-start"]), buildBag([]))).toMatchObject([
      { unlockedCount: 1 },
    ]);
  });

  it("skips a trick that is not in the catalogue", () => {
    expect(planRevealSteps(buildAwards(["kite-unreleased"]), buildBag([]))).toEqual([]);
  });

  it("gives the same steps before and after the bag has reloaded", () => {
    const trickIdLists = fc.uniqueArray(fc.constantFrom(...allTricks.map(({ id }) => id)), {
      minLength: 3,
      maxLength: 30,
    });
    fc.assert(
      fc.property(trickIdLists, (trickIds) => {
        const awards = buildAwards(trickIds.slice(0, 3));

        expect(planRevealSteps(awards, buildBag(trickIds.slice(3)))).toEqual(
          planRevealSteps(awards, buildBag(trickIds)),
        );
      }),
    );
  });
});
