import { readdirSync } from "node:fs";
import { resolve } from "node:path";

import { compareBands, SPORTS } from "@spindrift/domain";
import { describe, expect, it } from "vitest";

import releasedIds from "../released-ids.gen.json";
import { allTricks, findTrick, getDecks, getSportTricks, getTrick } from "./catalog";
import { deckFiles } from "./deckFiles";
import { deckFileSchema } from "./schema";

const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);
const findTrickIds = (predicate) => allTricks.filter(predicate).map((trick) => trick.id);
const getPrerequisites = (trick) => trick.prerequisiteIds.map(getTrick);

describe("deck files", () => {
  it.each(deckFiles)("$id matches the schema", (file) => {
    expect(deckFileSchema.safeParse(file).error?.issues).toBeUndefined();
  });

  it("are all imported", () => {
    const expected = readdirSync(resolve(__dirname, "../data"), { recursive: true })
      .filter((path) => path.endsWith(".json"))
      .map((path) => path.replace(/[\\/]/, "-").replace(".json", ""));
    expect(deckFiles.map((file) => file.id).sort()).toEqual(expected.sort());
  });

  it.each(SPORTS)("list the decks and sets of %s by their order field", (sport) => {
    const decks = getDecks(sport);
    for (const items of [decks, ...decks.map((deck) => deck.sets)]) {
      expect(items.map((item) => item.order)).toEqual(items.map((_item, index) => index + 1));
    }
  });
});

describe("ids and names", () => {
  it("has unique trick ids", () => {
    expect(findDuplicates(allTricks.map((trick) => trick.id))).toEqual([]);
  });

  it("has unique set ids", () => {
    const setIds = deckFiles.flatMap((file) => file.sets.map((set) => set.id));
    expect(findDuplicates(setIds)).toEqual([]);
  });

  it("starts each trick id with its sport", () => {
    expect(findTrickIds((trick) => !trick.id.startsWith(`${trick.sport}-`))).toEqual([]);
  });

  it("keeps every released id", () => {
    expect(releasedIds.filter((id) => !findTrick(id))).toEqual([]);
  });

  it.each(SPORTS)("has unique names and aliases in %s", (sport) => {
    const labels = getSportTricks(sport).flatMap((trick) => [trick.name, ...trick.aliases]);
    expect(findDuplicates(labels.map((label) => label.toLowerCase()))).toEqual([]);
  });
});

describe("prerequisite graph", () => {
  it("has distinct prerequisites for each trick", () => {
    expect(findTrickIds((trick) => findDuplicates(trick.prerequisiteIds).length > 0)).toEqual([]);
  });

  it("has no prerequisite in another sport", () => {
    const hasOtherSport = (trick) => getPrerequisites(trick).some((p) => p.sport !== trick.sport);
    expect(findTrickIds(hasOtherSport)).toEqual([]);
  });

  it("has no prerequisite in a higher band", () => {
    const hasHigherBand = (trick) =>
      getPrerequisites(trick).some((p) => compareBands(p, trick) > 0);
    expect(findTrickIds(hasHigherBand)).toEqual([]);
  });

  it("has only Grom roots", () => {
    const isRoot = (trick) => trick.prerequisiteIds.length === 0;
    expect(findTrickIds((trick) => isRoot(trick) && trick.band !== "grom")).toEqual([]);
  });

  it("reaches every trick from the roots, which also rules out a cycle", () => {
    const reachedIds = new Set(findTrickIds((trick) => trick.prerequisiteIds.length === 0));
    for (const id of reachedIds) {
      for (const next of getTrick(id).nextIds.map(getTrick)) {
        if (next.prerequisiteIds.every((id) => reachedIds.has(id))) reachedIds.add(next.id);
      }
    }
    expect(findTrickIds((trick) => !reachedIds.has(trick.id))).toEqual([]);
  });

  it("has no open trick behind an early-access one", () => {
    const needsEarlyAccess = (trick) => getPrerequisites(trick).some((p) => p.earlyAccess);
    expect(findTrickIds((trick) => !trick.earlyAccess && needsEarlyAccess(trick))).toEqual([]);
  });
});

describe("content", () => {
  it("has more than 700 tricks that are open to every rider", () => {
    expect(findTrickIds((trick) => !trick.earlyAccess).length).toBeGreaterThan(700);
  });

  it.each(["description", "coachingCue"])("has its own %s for each trick", (field) => {
    expect(findDuplicates(allTricks.map((trick) => trick[field]))).toEqual([]);
  });

  it("links across sports only to open tricks of another sport", () => {
    const hasInvalidLink = (trick) =>
      trick.crossSportTrickIds
        .map(getTrick)
        .some((linked) => linked.sport === trick.sport || linked.earlyAccess);
    expect(findTrickIds(hasInvalidLink)).toEqual([]);
  });

  it("has no empty wind range", () => {
    expect(findTrickIds((trick) => trick.minWindKt >= trick.maxWindKt)).toEqual([]);
  });

  it("gives every invert a flip", () => {
    const lacksFlip = ({ motion }) => motion.kind === "invert" && motion.flipCount === 0;
    expect(findTrickIds(lacksFlip)).toEqual([]);
  });
});
