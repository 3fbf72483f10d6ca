/** Maps data to SVG coordinates. Each of the points has a column of equal width. */
export type ChartScale = {
  width: number;
  height: number;
  columnWidth: number;
  /** The centre of the column at `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
};

export type ChartDomain = { pointCount: number; min: number; max: number };

/** Leaves room for a line's stroke and marker at the maximum. */
const TOP_INSET = 6;

export function createChartScale(width: number, height: number, domain: ChartDomain): ChartScale {
  const columnWidth = width / Math.max(1, domain.pointCount);
  const range = domain.max - domain.min || 1;
  return {
    width,
    height,
    columnWidth,
    getX: (index) => (index + 0.5) * columnWidth,
    getY: (value) => height - ((value - domain.min) / range) * (height - TOP_INSET),
  };
}

/** Returns the index of the column at `x`, clamped to the chart. */
export function getIndexAt(x: number, width: number, pointCount: number): number {
  return Math.min(pointCount - 1, Math.max(0, Math.floor((x / width) * pointCount)));
}
