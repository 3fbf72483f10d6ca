import { useWindowDimensions } from "react-native";

/** The horizontal padding of a screen's content. */
export const SCREEN_PADDING = 16;

const MIN_REGULAR_SCREEN_HEIGHT = 660;
const MIN_REGULAR_SCREEN_WIDTH = 340;

/** True on a phone where full-size artwork and titles would push the main action off screen. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_SCREEN_WIDTH;
}
