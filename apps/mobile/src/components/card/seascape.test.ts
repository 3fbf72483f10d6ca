import { expect, it } from "@jest/globals";
import fc from "fast-check";

import { createSeascape } from "./art/seascape";

function listScenery(seed: string, riderCount: number) {
  return createSeascape(seed, riderCount).shapes.filter(({ name }) => /sun|Wave/.test(name));
}

it("keeps the sun and the waves when the rider count changes", () => {
  fc.assert(
    fc.property(fc.uuid(), fc.integer({ min: 2, max: 50 }), (seed, riderCount) => {
      expect(listScenery(seed, riderCount)).toEqual(listScenery(seed, 1));
    }),
  );
});

it.each([
  [1, 1],
  [6, 6],
  [50, 6],
])("draws a crew of %i as %i riders", (riderCount, expected) => {
  const heads = createSeascape("crew", riderCount).shapes.find(({ name }) => name === "heads");

  expect(heads?.d.match(/M/g)).toHaveLength(expected);
});
