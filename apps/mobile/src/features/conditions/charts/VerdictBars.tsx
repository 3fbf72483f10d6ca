import type { OutlookHour, SportOutlook } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Bar, BarSeries, ChartFrame } from "../../../components/charts";
import { useThemeColors } from "../../../theme";
import type { ForecastClock } from "../forecastTime";
import { TimeAxis } from "./TimeAxis";
import { createTimeline } from "./timeline";

const HOUR_COUNT = 24;

type VerdictBarsProps = { outlook: SportOutlook; clock: ForecastClock };

/** The next 24 hours of wind, or of swell for surf, coloured by verdict and dimmed at night. */
export function VerdictBars({ outlook, clock }: VerdictBarsProps): ReactElement {
  const { t } = useTranslation("conditions");
  const colors = useThemeColors();
  const timeline = createTimeline(outlook.hours).slice(0, HOUR_COUNT);
  const isSurf = outlook.sport === "surf";

  function createBar({ verdict, isDaylight, waveM, windKt }: OutlookHour, index: number): Bar {
    const value = isSurf ? (waveM ?? 0) : windKt;
    if (verdict !== "go" && verdict !== "marginal")
      return { index, value, color: colors.text, opacity: isDaylight ? 0.45 : 0.22 };
    return { index, value, color: colors[verdict], opacity: isDaylight ? 1 : 0.45 };
  }

  const bars = timeline.flatMap(({ hour }, index) => (hour ? createBar(hour, index) : []));
  const max = Math.max(isSurf ? 1 : 20, ...bars.map((bar) => bar.value));
  return (
    <View>
      <ChartFrame
        label={t("barsLabel", { title: t(isSurf ? "swell.title" : "wind.title") })}
        height={42}
        domain={{ pointCount: timeline.length, min: 0, max }}
      >
        {(scale) => <BarSeries scale={scale} bars={bars} />}
      </ChartFrame>
      <TimeAxis timeline={timeline} clock={clock} />
    </View>
  );
}
