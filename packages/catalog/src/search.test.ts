import { describe, expect, it } from "vitest";

import { allTricks, getSportTricks } from "./catalog";
import { findMatchedAlias, searchTricks } from "./search";

const tricks = [
  { name: "Double back roll", aliases: [] },
  { name: "Back roll to toeside", aliases: [] },
  { name: "Back roll", aliases: ["Back loop"] },
  { name: "Heelside frontside 360", aliases: ["HS FS 3"] },
  { name: "Backside air", aliases: [] },
  { name: "Megaloop", aliases: [] },
  { name: "Pop", aliases: ["Ollie"] },
  { name: "Ollie", aliases: [] },
  { name: "Crème brûlée", aliases: ["Dev's roll"] },
];

const searchNames = (query) => searchTricks(query, tricks).map((trick) => trick.name);

describe("searchTricks", () => {
  it.each(["back roll", "BACK ROLL", "  back   roll ", "back-roll", "backroll", "bäck röll"])(
    "ranks the whole name, then its start, then a later word for %j",
    (query) => {
      expect(searchNames(query).slice(0, 3)).toEqual([
        "Back roll",
        "Back roll to toeside",
        "Double back roll",
      ]);
    },
  );

  it.each([
    ["fs 360", "Heelside frontside 360"],
    ["hsfs360", "Heelside frontside 360"],
    ["hs frontside", "Heelside frontside 360"],
    ["360 heelside", "Heelside frontside 360"],
    ["frontside 3", "Heelside frontside 360"],
    ["bs", "Backside air"],
    ["back roll ts", "Back roll to toeside"],
    ["creme brulee", "Crème brûlée"],
    ["devs", "Crème brûlée"],
    ["mega loop", "Megaloop"],
  ])("finds %j as %s", (query, expected) => {
    expect(searchNames(query)).toEqual([expected]);
  });

  it("ranks a name above an equal alias", () => {
    expect(searchNames("ollie")).toEqual(["Ollie", "Pop"]);
  });

  it("ranks a match inside a word last", () => {
    expect(searchNames("loop")).toEqual(["Back roll", "Megaloop"]);
  });

  it("returns every trick for a blank query", () => {
    expect(searchTricks("  ", tricks)).toEqual(tricks);
  });

  it.each(["skateboard", ".*", "🌊"])("finds nothing for %j", (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it("ranks each catalogue trick first in its sport for its own name", () => {
    const isFirst = (trick) => searchTricks(trick.name, getSportTricks(trick.sport))[0] === trick;
    expect(allTricks.filter((trick) => !isFirst(trick)).map((trick) => trick.id)).toEqual([]);
  });
});

describe("findMatchedAlias", () => {
  const trick = { name: "Back roll", aliases: ["Back rotation", "Back loop"] };

  it("returns the alias that the query matches", () => {
    expect(findMatchedAlias("backloop", trick)).toBe("Back loop");
  });

  it.each(["back", ""])("returns nothing for %j, which matches the name", (query) => {
    expect(findMatchedAlias(query, trick)).toBeUndefined();
  });
});
