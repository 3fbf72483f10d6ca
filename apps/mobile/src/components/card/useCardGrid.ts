import { useWindowDimensions } from "react-native";

import { SCREEN_PADDING } from "../screenSize";

export const CARD_GAP = 10;

const MAX_CELL_WIDTH = 150;
const MIN_COLUMN_COUNT = 3;

type CardGrid = { columnCount: number; cardWidth: number };

/** The columns of cards, `CARD_GAP` apart, that fill the window inside the screen padding. */
export function useCardGrid(): CardGrid {
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_PADDING + CARD_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_CELL_WIDTH));
  return { columnCount, cardWidth: gridWidth / columnCount - CARD_GAP };
}
