import { computeGraphGeometry } from "./graphGeometry";
import { computeGraphLayout } from "./graphLayout";

const layout = computeGraphLayout([
  { id: "a", prerequisiteIds: [] },
  { id: "b", prerequisiteIds: ["a"] },
  { id: "c", prerequisiteIds: ["b"] },
]);

function computeGeometry(overrides) {
  return computeGraphGeometry({
    layout,
    width: 320,
    cardAspectRatio: 1.4,
    getCaptionHeight: () => 0,
    ...overrides,
  });
}

describe("computeGraphGeometry", () => {
  it("keeps the outer lanes inside the narrowest screen", () => {
    const { getCentreX } = computeGeometry();
    expect(getCentreX(-0.5)).toBeGreaterThan(0);
    expect(getCentreX(2.5)).toBeLessThan(320);
  });

  it("moves the next row down by a caption's height", () => {
    const captioned = computeGeometry({ getCaptionHeight: () => 48 });
    expect(captioned.getRowTop(1) - computeGeometry().getRowTop(1)).toBeCloseTo(48);
  });

  it("scrolls to show the row above when both rows fit", () => {
    const { getScrollY, getRowTop } = computeGeometry();
    expect(getScrollY(2, 500)).toBeLessThan(getRowTop(1));
  });

  it("scrolls to show the whole row in a short viewport", () => {
    const { getScrollY, getRowTop, cardWidth } = computeGeometry();
    expect(getScrollY(2, 200) + 200).toBeGreaterThan(getRowTop(2) + cardWidth * 1.4);
  });
});
