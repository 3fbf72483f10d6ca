import { COLUMN_COUNT, type GraphEdge, type GraphLayout, type GraphNode } from "./graphLayout";

const MAX_COLUMN_WIDTH = 140;
const CARD_WIDTH_RATIO = 0.76;
/** Clears the badge above a row. */
const ROW_MARGIN = 20;
const ROW_GAP = 56;
/** Links end this far above a card, under its badge. */
const BADGE_OVERLAP = 10;

type GeometryInput = {
  layout: GraphLayout;
  width: number;
  cardAspectRatio: number;
  /** The height of the caption below a card; 0 without one. */
  getCaptionHeight: (node: GraphNode) => number;
};

/** In points, from the top left of the graph. */
export type GraphGeometry = {
  height: number;
  columnWidth: number;
  cardWidth: number;
  getCentreX: (column: number) => number;
  getRowTop: (row: number) => number;
  /** Returns SVG path data from the bottom of the source to the top of the target. */
  getEdgePath: (edge: GraphEdge) => string;
  /** Returns the scroll offset that shows `row` and as much of the row above it as fits. */
  getScrollY: (row: number, viewportHeight: number) => number;
};

function formatCurve(startX: number, startY: number, endX: number, endY: number): string {
  const middleY = (startY + endY) / 2;
  return `V${startY}C${startX} ${middleY} ${endX} ${middleY} ${endX} ${endY}`;
}

export function computeGraphGeometry({
  layout,
  width,
  cardAspectRatio,
  getCaptionHeight,
}: GeometryInput): GraphGeometry {
  // The margin keeps the two outer lanes on screen.
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, (width - 16) / COLUMN_COUNT);
  const cardWidth = Math.round(columnWidth * CARD_WIDTH_RATIO);
  const cardHeight = cardWidth * cardAspectRatio;

  const rowTops = [ROW_MARGIN];
  const getRowTop = (row: number): number => rowTops[row] ?? 0;
  const getRowBottom = (row: number): number => getRowTop(row + 1) - ROW_GAP;
  for (let row = 0; row < layout.rowCount; row += 1) {
    const captionHeights = layout.nodes.filter((node) => node.row === row).map(getCaptionHeight);
    rowTops.push(getRowTop(row) + cardHeight + Math.max(...captionHeights) + ROW_GAP);
  }

  const getCentreX = (column: number): number => width / 2 + (column - 1) * columnWidth;

  /** The curve across the gap above `row`, from one column coordinate to another. */
  const getGapCurve = (row: number, fromColumn: number, toColumn: number): string =>
    formatCurve(
      getCentreX(fromColumn),
      getRowBottom(row - 1),
      getCentreX(toColumn),
      getRowTop(row) - BADGE_OVERLAP,
    );

  function getEdgePath({ source, target, lane }: GraphEdge): string {
    const startY = getRowTop(source.row) + cardHeight + getCaptionHeight(source);
    const start = `M${getCentreX(source.column)} ${startY}`;
    if (lane === null) return start + getGapCurve(target.row, source.column, target.column);
    return (
      start +
      getGapCurve(source.row + 1, source.column, lane) +
      getGapCurve(target.row, lane, target.column)
    );
  }

  function getScrollY(row: number, viewportHeight: number): number {
    const previousRowY = getRowTop(Math.max(0, row - 1)) - ROW_MARGIN;
    return Math.max(previousRowY, getRowBottom(row) + ROW_MARGIN - viewportHeight);
  }

  const height = getRowBottom(layout.rowCount - 1) + ROW_MARGIN;
  return { height, columnWidth, cardWidth, getCentreX, getRowTop, getEdgePath, getScrollY };
}
