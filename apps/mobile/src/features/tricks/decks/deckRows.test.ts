import { describe, expect, it } from "@jest/globals";
import { getDeck, listDeckTricks } from "@spindrift/catalog";
import type { Trick } from "@spindrift/domain";

import { listDeckRows, NO_FILTER } from "./deckRows";

const deck = getDeck("kite-hooked-freestyle");

function listCardRows(columnCount: number): Trick[][] {
  return listDeckRows({ deck, bag: new Map(), filter: NO_FILTER, columnCount }).flatMap((row) =>
    row.kind === "cards" ? [row.tricks] : [],
  );
}

describe.each([3, 4, 7])("listDeckRows with %i columns", (columnCount) => {
  it("lists every trick once, in the deck's order", () => {
    expect(listCardRows(columnCount).flat()).toEqual(listDeckTricks(deck));
  });

  it("puts at most columnCount cards in a row", () => {
    expect(Math.max(...listCardRows(columnCount).map((row) => row.length))).toBe(columnCount);
  });
});
