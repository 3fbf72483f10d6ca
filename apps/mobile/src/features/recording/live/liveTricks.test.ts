import { describe, expect, it } from "@jest/globals";
import { getTrick } from "@spindrift/catalog";
import { deriveBag } from "@spindrift/domain";

import { buildMark } from "../../../../test/builders";
import { addPickedTricks, type LiveTrick, listLiveTricks } from "./liveTricks";

const entries = listLiveTricks({
  sport: "kite",
  planTrickIds: ["kite-back-roll", "removed-trick"],
  upNext: [getTrick("kite-back-roll"), getTrick("kite-sent-jump")],
  bag: deriveBag([buildMark("kite-pop")], []),
});

function describeEntries(list: LiveTrick[]) {
  return list.map(({ group, trick }) => `${group} ${trick.id}`);
}

describe("live tricks", () => {
  it("lists the plan, Up next and the bag, each known trick once", () => {
    expect(describeEntries(entries)).toEqual([
      "plan kite-back-roll",
      "upNext kite-sent-jump",
      "bag kite-pop",
    ]);
  });

  it("inserts a picked trick after the plan", () => {
    expect(describeEntries(addPickedTricks(entries, ["kite-front-roll"], "kite"))[1]).toBe(
      "picked kite-front-roll",
    );
  });

  it("does not move a picked trick that is listed already", () => {
    expect(addPickedTricks(entries, ["kite-pop"], "kite")).toEqual(entries);
  });

  it("ignores a trick of another sport", () => {
    expect(addPickedTricks([], ["kite-pop"], "surf")).toEqual([]);
  });
});
