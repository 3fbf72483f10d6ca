import { describe, expect, it } from "vitest";

import { computeTestAnalytics } from "../../test/analytics";
import { createBag } from "../../test/history";

describe("cross-training", () => {
  const listLinks = (bag, overrides) =>
    computeTestAnalytics({ bag: createBag(bag), ...overrides }).links.map(({ source, target }) => [
      source.id,
      target.id,
    ]);

  it("finds what a wake raley prepares, the rider's own sports first", () => {
    expect(listLinks({ "wake-raley": {} })).toEqual([
      ["wake-raley", "kite-raley"],
      ["wake-raley", "wing-raley"],
    ]);
  });

  it("omits a trick that is already in the bag", () => {
    expect(listLinks({ "wake-raley": {}, "kite-raley": {} })).not.toContainEqual([
      "wake-raley",
      "kite-raley",
    ]);
  });

  it("keeps the links of the chosen sport", () => {
    expect(listLinks({ "wake-raley": {} }, { sport: "wing" })).toEqual([
      ["wake-raley", "wing-raley"],
    ]);
  });

  it("shares the time between sports, whatever the sport filter", () => {
    const { balance } = computeTestAnalytics({ sport: "wake", riderSports: ["kite", "surf"] });
    expect(balance.map(({ sport, share, idleDayCount }) => [sport, share, idleDayCount])).toEqual([
      ["kite", 0.75, 7],
      ["wake", 0.25, 1],
      ["surf", 0, null],
    ]);
  });
});
