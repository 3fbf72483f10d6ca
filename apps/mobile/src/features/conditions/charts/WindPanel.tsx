import { getCompassPoint, type SportOutlook, type SportRange } from "@spindrift/domain";
import Navigation from "lucide-react-native/icons/navigation-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Rect } from "react-native-svg";

import { SportTabs } from "../../../components";
import { GridLines, LineSeries } from "../../../components/charts";
import { useThemeColors } from "../../../theme";
import { ChartLegend, type LegendItem } from "./ChartLegend";
import { ForecastPanel, type ForecastView } from "./ForecastPanel";
import type { TimelineColumn } from "./timeline";

const HOURS_PER_ARROW = 4;

/** Each arrow points the way the wind blows. */
function DirectionArrows({ timeline }: { timeline: readonly TimelineColumn[] }): ReactElement {
  const colors = useThemeColors();
  const columns = timeline.filter((_, index) => index % HOURS_PER_ARROW === HOURS_PER_ARROW / 2);
  return (
    <View aria-hidden className="flex-row pt-2">
      {columns.map(({ time, hour }) => (
        <View key={time} className="flex-1 items-center">
          {hour && (
            <View style={{ transform: [{ rotate: `${hour.windDir + 180}deg` }] }}>
              <Navigation size={14} color={colors.text} fill={colors.text} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

type WindPanelProps = {
  view: ForecastView;
  /** Best first. */
  outlooks: readonly SportOutlook[];
  sportRanges: readonly SportRange[];
};

export function WindPanel({ view, outlooks, sportRanges }: WindPanelProps): ReactElement {
  const { t } = useTranslation(["conditions", "shared"]);
  const colors = useThemeColors();
  const ranges = outlooks.flatMap(({ sport, windRange }) =>
    windRange ? { sport, ...windRange } : [],
  );
  const [selectedSport, setSelectedSport] = useState(ranges[0]?.sport);
  const range = ranges.find(({ sport }) => sport === selectedSport) ?? ranges[0];

  const { timeline, selectedIndex } = view;
  const hour = timeline[selectedIndex]?.hour;
  const gusts = timeline.map((column) => column.hour?.gustKt ?? null);
  const max = Math.max(20, range?.maxKt ?? 0, ...gusts.map((gustKt) => gustKt ?? 0)) + 2;
  const gridValues = [1, 2, 3, 4].map((step) => step * (max > 50 ? 20 : 10));

  const legend: LegendItem[] = [
    { label: t("wind.gusts"), color: colors.textMuted, mark: "dashes" },
  ];
  if (range) {
    const isDefault = !sportRanges.some(({ sport }) => sport === range.sport);
    const label = t(isDefault ? "wind.defaultRange" : "wind.range", {
      sport: t(`shared:sport.${range.sport}`).toLowerCase(),
      range: `${range.minKt}–${range.maxKt}`,
    });
    legend.unshift({ label, color: colors.go, mark: "band" });
  }

  return (
    <ForecastPanel
      view={view}
      title={t("wind.title")}
      height={150}
      range={{ min: 0, max }}
      reading={
        hour
          ? {
              value: t("wind.speed", { speed: Math.round(hour.windKt) }),
              detail: t("wind.detail", {
                gust: Math.round(hour.gustKt),
                direction: getCompassPoint(hour.windDir),
              }),
            }
          : null
      }
      renderChart={(scale) => (
        <>
          {range && (
            <Rect
              y={scale.getY(range.maxKt)}
              width={scale.width}
              height={scale.getY(range.minKt) - scale.getY(range.maxKt)}
              fill={colors.go}
              opacity={0.22}
            />
          )}
          <LineSeries scale={scale} values={gusts} color={colors.textMuted} isDashed />
          <LineSeries
            scale={scale}
            values={timeline.map((column) => column.hour?.windKt ?? null)}
            color={colors.link}
            hasArea
            markedIndex={selectedIndex}
          />
          <GridLines
            scale={scale}
            lines={gridValues
              .filter((value) => value < max * 0.92)
              .map((value) => ({ value, label: t("wind.speed", { speed: value }) }))}
          />
        </>
      )}
      belowChart={<DirectionArrows timeline={timeline} />}
      footer={
        <>
          <ChartLegend items={legend} />
          {range && (
            <SportTabs
              sports={ranges.map(({ sport }) => sport).sort()}
              value={range.sport}
              onChange={setSelectedSport}
            />
          )}
        </>
      }
    />
  );
}
