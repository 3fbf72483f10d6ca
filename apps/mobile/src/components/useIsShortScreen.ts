import { useWindowDimensions } from "react-native";

const MIN_REGULAR_SCREEN_HEIGHT = 660;

/** True on a phone where full-size artwork and titles would push the main action off screen. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}
