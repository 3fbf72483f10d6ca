import { describe, expect, it } from "@jest/globals";
import { deriveBag } from "@spindrift/domain";

import { buildAttempt, buildMark, buildSession } from "../../../test/builders";
import { DEFAULT_FILTER, filterBagCards, listBagCards } from "./bagCards";

const marks = [
  buildMark("kite-back-roll", { markedAt: 1 }),
  buildMark("kite-kgb", { markedAt: 2 }),
  buildMark("kite-water-start", { markedAt: 3 }),
];
const bag = deriveBag(marks, [buildAttempt(buildSession(), { trickId: "kite-water-start" })]);

describe("filterBagCards", () => {
  it.each([
    ["newest", ["Water start", "KGB", "Back roll"]],
    ["hardest", ["KGB", "Back roll", "Water start"]],
    ["mostLanded", ["Water start", "Back roll", "KGB"]],
    ["name", ["Back roll", "KGB", "Water start"]],
  ] as const)("sorts by %s", (sortOrder, expected) => {
    const cards = filterBagCards(listBagCards(bag, ["kite"]), { ...DEFAULT_FILTER, sortOrder });

    expect(cards.map(({ trick }) => trick.name)).toEqual(expected);
  });
});
