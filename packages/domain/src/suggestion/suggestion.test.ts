import { describe, expect, it } from "vitest";

import { suggestTrick } from "./suggestion";

const tricksById = new Map(
  [
    { id: "back-roll", setId: "rolls", nextIds: ["not-sent", "front-roll", "double-roll"] },
    { id: "front-roll", setId: "rolls" },
    { id: "double-roll", setId: "rolls", band: "advanced" },
    { id: "tail-grab", setId: "grabs" },
    { id: "water-start", setId: "starts", deckId: "foundations" },
    { id: "pop-up", setId: "take-offs", deckId: "surf-foundations", sport: "surf" },
  ].map((trick) => [
    trick.id,
    { sport: "kite", deckId: "freestyle", band: "am", nextIds: [], ...trick },
  ]),
);

function suggestAfter(log, landCounts = {}) {
  const attempts = log.map(([result, trickId]) => ({ result, trickId }));
  const bag = new Map(
    Object.entries(landCounts).map(([trickId, landCount]) => [
      trickId,
      { trickId, landCount, state: landCount >= 10 ? "mastered" : "landed" },
    ]),
  );
  return suggestTrick({ attempts, tricksById, bag });
}

describe("after a landing", () => {
  const landing = [["landed", "back-roll"]];

  it("suggests the first known next trick", () => {
    expect(suggestAfter(landing)).toEqual({ kind: "next", trickId: "front-roll" });
  });

  it("skips a mastered next trick", () => {
    expect(suggestAfter(landing, { "front-roll": 12 }).trickId).toBe("double-roll");
  });

  it("suggests nothing when every next trick is mastered", () => {
    expect(suggestAfter(landing, { "front-roll": 12, "double-roll": 10 })).toBeNull();
  });
});

describe("after bails", () => {
  const bail = ["bailed", "back-roll"];

  it("suggests nothing after one bail", () => {
    expect(suggestAfter([bail], { "front-roll": 3 })).toBeNull();
  });

  it("suggests nothing after bails on two different tricks", () => {
    expect(suggestAfter([["bailed", "tail-grab"], bail], { "front-roll": 3 })).toBeNull();
  });

  it("suggests nothing when a landing separates the bails", () => {
    expect(suggestAfter([bail, ["landed", "back-roll"], bail], { "front-roll": 3 })).toBeNull();
  });

  it.each([
    ["the most-landed trick of the set", { "front-roll": 3, "double-roll": 5 }, "double-roll"],
    ["the easier trick on a tie", { "double-roll": 2, "front-roll": 2 }, "front-roll"],
    ["another trick than the bailed one", { "back-roll": 9, "front-roll": 1 }, "front-roll"],
    [
      "a marked trick of the set before the deck",
      { "front-roll": 0, "tail-grab": 8 },
      "front-roll",
    ],
    ["a trick of the deck before the sport", { "tail-grab": 1, "water-start": 40 }, "tail-grab"],
    ["a trick of the sport last", { "water-start": 1, "pop-up": 50 }, "water-start"],
  ])("suggests %s", (_name, landCounts, expected) => {
    expect(suggestAfter([bail, bail], landCounts)).toEqual({ kind: "reset", trickId: expected });
  });

  it("never suggests a trick of another sport", () => {
    expect(suggestAfter([bail, bail], { "pop-up": 50 })).toBeNull();
  });
});
