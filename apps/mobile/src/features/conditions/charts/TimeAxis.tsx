import { formatLocalTime } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { type AxisLabel, AxisLabels } from "../../../components/charts";
import type { ForecastClock } from "../forecastTime";
import type { TimelineColumn } from "./timeline";

/** In a narrower window, a label with a weekday overlaps the next one. */
const MIN_WIDTH_FOR_FOUR_LABELS = 375;

type TimeAxisProps = { timeline: readonly TimelineColumn[]; clock: ForecastClock };

/** Evenly spaced times, with the weekday where it changes. */
export function TimeAxis({ timeline, clock: { now, timeZone } }: TimeAxisProps): ReactElement {
  const { t } = useTranslation("conditions");
  const labelCount = useWindowDimensions().width >= MIN_WIDTH_FOR_FOUR_LABELS ? 4 : 3;
  const step = Math.ceil(timeline.length / labelCount);
  const getWeekday = (time: number): string => formatLocalTime(time, timeZone, "ddd");
  const labels = timeline.flatMap(({ time }, index): AxisLabel | [] => {
    if (index % step !== 0) return [];
    if (time <= now) return { index, text: t("now") };
    const isNewDay = getWeekday(time) !== getWeekday(timeline[index - step]?.time ?? now);
    return { index, text: formatLocalTime(time, timeZone, isNewDay ? "ddd HH:mm" : "HH:mm") };
  });
  return <AxisLabels labels={labels} pointCount={timeline.length} />;
}
