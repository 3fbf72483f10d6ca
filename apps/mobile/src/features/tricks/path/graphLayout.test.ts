import { getDecks } from "@spindrift/catalog";
import { SPORTS } from "@spindrift/domain";

import { computeGraphLayout } from "./graphLayout";

const sets = SPORTS.flatMap(getDecks).flatMap((deck) => deck.sets);

function createTrick(id, ...prerequisiteIds) {
  return { id, prerequisiteIds };
}

function listPositions(tricks) {
  return computeGraphLayout(tricks).nodes.map(({ trick, row, column }) => [trick.id, row, column]);
}

/** Returns the ids of the catalogue's sets whose layout satisfies `predicate`. */
function findSetIds(predicate) {
  return sets.filter((set) => predicate(computeGraphLayout(set.tricks), set)).map((set) => set.id);
}

describe("computeGraphLayout", () => {
  it("centres two successors below their prerequisite", () => {
    expect(listPositions([createTrick("a"), createTrick("b", "a"), createTrick("c", "a")])).toEqual(
      [
        ["a", 0, 1],
        ["b", 1, 0.5],
        ["c", 1, 1.5],
      ],
    );
  });

  it("keeps a chain in its prerequisite's column", () => {
    const tricks = [createTrick("a"), createTrick("b"), createTrick("c"), createTrick("d", "c")];
    expect(listPositions(tricks).at(-1)).toEqual(["d", 1, 2]);
  });

  it("wraps a wide layer with the tricks that lead on in its last row", () => {
    const layer = ["a", "b", "c", "d"].map((id) => createTrick(id));
    const { edges } = computeGraphLayout([...layer, createTrick("e", "a")]);
    expect(edges).toMatchObject([{ source: { row: 1 }, target: { row: 2 }, lane: null }]);
  });

  it("draws no link for a prerequisite in another set", () => {
    expect(computeGraphLayout([createTrick("a", "other")]).edges).toEqual([]);
  });
});

describe("the layout of every catalogue set", () => {
  it("holds each trick", () => {
    expect(findSetIds(({ nodes }, set) => nodes.length !== set.tricks.length)).toEqual([]);
  });

  it("has each trick below its prerequisites", () => {
    const pointsUp = ({ source, target }) => source.row >= target.row;
    expect(findSetIds(({ edges }) => edges.some(pointsUp))).toEqual([]);
  });

  it("has no overlapping cards", () => {
    const overlaps = (a, b) => a !== b && a.row === b.row && Math.abs(a.column - b.column) < 1;
    expect(findSetIds(({ nodes }) => nodes.some((a) => nodes.some((b) => overlaps(a, b))))).toEqual(
      [],
    );
  });

  it("runs no link behind a card", () => {
    const crosses = ({ source, target, lane }, { row, column }) =>
      row > source.row && row < target.row && Math.abs(column - lane) < 0.5;
    const hasCrossing = ({ nodes, edges }) =>
      edges.some((edge) => nodes.some((node) => crosses(edge, node)));
    expect(findSetIds(hasCrossing)).toEqual([]);
  });

  it("gives the links of different tricks different lanes", () => {
    const sharesLane = (a, b) =>
      a.source !== b.source &&
      a.lane !== null &&
      a.lane === b.lane &&
      Math.max(a.source.row, b.source.row) + 1 < Math.min(a.target.row, b.target.row);
    const hasSharedLane = ({ edges }) => edges.some((a) => edges.some((b) => sharesLane(a, b)));
    expect(findSetIds(hasSharedLane)).toEqual([]);
  });
});
