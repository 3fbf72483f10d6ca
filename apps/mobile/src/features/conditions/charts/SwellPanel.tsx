import { formatHeight, joinMeasurement, MIN_SURF_WAVE_M } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Bar, BarSeries, LineSeries } from "../../../components/charts";
import { useProfile } from "../../../hooks/riderData";
import { SPORT_COLORS, useSystemPalette, useThemeColors } from "../../../theme";
import { ChartLegend } from "./ChartLegend";
import { ForecastPanel, type ForecastView } from "./ForecastPanel";

/** The colour of water in the swell and tide charts. */
export function useWaterColor(): string {
  return SPORT_COLORS.surf[useSystemPalette() === "dark" ? "light" : "base"];
}

export function SwellPanel({ view }: { view: ForecastView }): ReactElement {
  const { t } = useTranslation("conditions");
  const { units } = useProfile();
  const colors = useThemeColors();
  const color = useWaterColor();
  const { timeline, selectedIndex } = view;
  const { waveM = null, periodS = null } = timeline[selectedIndex]?.hour ?? {};

  const bars = timeline.flatMap(({ hour }, index): Bar | [] => {
    const value = hour?.waveM ?? null;
    if (value === null) return [];
    return { index, value, color, opacity: value < MIN_SURF_WAVE_M ? 0.35 : 1 };
  });
  const maxWaveM = Math.max(1, ...bars.map((bar) => bar.value));
  // The period has no axis of its own: it is scaled to run above the bars.
  const periods = timeline.map(({ hour }) => hour?.periodS ?? null);
  const maxPeriodS = Math.max(1, ...periods.map((period) => period ?? 0));
  const max = maxWaveM * 1.45;

  return (
    <ForecastPanel
      view={view}
      title={t("swell.title")}
      height={84}
      range={bars.length > 0 ? { min: 0, max } : null}
      reading={
        waveM === null
          ? null
          : {
              value: joinMeasurement(formatHeight(waveM, units)),
              detail: periodS === null ? "" : t("swell.period", { period: Math.round(periodS) }),
            }
      }
      renderChart={(scale) => (
        <>
          <BarSeries scale={scale} bars={bars} />
          <LineSeries
            scale={scale}
            values={periods.map((period) => (period === null ? null : (period / maxPeriodS) * max))}
            color={colors.textMuted}
            isDashed
          />
        </>
      )}
      footer={
        <ChartLegend
          items={[
            { label: t("swell.height"), color, mark: "band" },
            { label: t("swell.periodTitle"), color: colors.textMuted, mark: "dashes" },
          ]}
        />
      }
    />
  );
}
