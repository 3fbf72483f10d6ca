import { type ReactElement, type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line } from "react-native-svg";

import { useThemeColors } from "../../theme";
import { type ChartDomain, type ChartScale, createChartScale, getIndexAt } from "./chartScale";

type ChartScrubber = {
  index: number;
  onChange: (index: number) => void;
  /** The selected point, for screen readers. */
  valueText: string;
  /** For a chart that marks the selected point itself. */
  isCursorHidden?: boolean;
};

type ChartFrameProps = {
  label: string;
  height: number;
  domain: ChartDomain;
  /** Lets the rider select a point by tapping, dragging or a screen reader's adjust gesture. */
  scrubber?: ChartScrubber;
  /** Returns SVG elements. */
  children: (scale: ChartScale) => ReactNode;
};

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DRAG_THRESHOLD = 6;

export function ChartFrame({
  label,
  height,
  domain,
  scrubber,
  children,
}: ChartFrameProps): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const scale = createChartScale(width, height, domain);
  const plot = (
    <View
      style={{ height }}
      collapsable={false}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(scale)}
          {scrubber && !scrubber.isCursorHidden && (
            <Line
              x1={scale.getX(scrubber.index)}
              x2={scale.getX(scrubber.index)}
              y1={0}
              y2={height}
              stroke={colors.text}
              strokeWidth={1}
            />
          )}
        </Svg>
      )}
    </View>
  );
  if (!scrubber) {
    return (
      <View accessible role="img" aria-label={label}>
        {plot}
      </View>
    );
  }

  const selectAt = ({ x }: { x: number }): void =>
    scrubber.onChange(getIndexAt(x, width, domain.pointCount));
  const adjustIndex = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const index = scrubber.index + (nativeEvent.actionName === "increment" ? 1 : -1);
    if (index >= 0 && index < domain.pointCount) scrubber.onChange(index);
  };
  // Only a horizontal drag scrubs, so a vertical one still scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onStart(selectAt),
  );
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={scrubber.valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustIndex}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {plot}
      </GestureDetector>
    </View>
  );
}
