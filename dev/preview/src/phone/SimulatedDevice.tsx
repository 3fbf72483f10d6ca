import { MAX_TAB_LABEL_SCALE } from "@spindrift/mobile/src/navigation/TabNavigator";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { textScale } from "../pageOptions";

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

// react-native-web sets dir="auto" on each outermost Text and on each TextInput.
// It ignores the props with which card labels turn scaling off and tab labels limit it.
const DEVICE_CSS = `
  [dir="auto"] { zoom: ${textScale}; }
  [data-testid="card-label"] [dir="auto"] { zoom: 1; }
  [data-testid^="tab-"] [dir="auto"] { zoom: ${Math.min(textScale, MAX_TAB_LABEL_SCALE)}; }
  * { scrollbar-width: none; }
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
`;

/** Gives the browser a phone's safe-area insets and text-size setting. */
export function SimulatedDevice({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <style>{DEVICE_CSS}</style>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
