import type { LandingComparison, WindBin, WindSport } from "@spindrift/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text as SvgText } from "react-native-svg";

import { Text } from "../../../components";
import { BarSeries, ChartFrame } from "../../../components/charts";
import { FONTS, useThemeColors } from "../../../theme";
import {
  describeAttemptCount,
  describeSample,
  formatKnotRange,
  formatPercent,
  formatWindBin,
  NO_VALUE,
} from "../formatFigures";
import { InsightPanel } from "../InsightPanel";
import { ComparisonNote, sumGroups } from "./ComparisonNote";

/** Leaves room above the highest bar for its label. */
const HEADROOM_FACTOR = 1.2;

type WindPanelProps = { sport: WindSport; comparison: LandingComparison<WindBin> };

function WindChart({ sport, comparison: { groups } }: WindPanelProps): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const colors = useThemeColors();
  const rates = groups.map(({ rate }) => rate ?? 0);
  const bestRate = Math.max(...rates);
  const [selectedIndex, setSelectedIndex] = useState(rates.indexOf(bestRate));
  const texts = groups.map(({ key, rate, totals }) =>
    [
      formatWindBin(key),
      rate === null ? t("tooFew") : formatPercent(rate),
      describeSample(totals),
    ].join(" · "),
  );
  const bars = groups.map(({ rate }, index) => {
    const restingColor = rate === null ? colors.border : colors.progress;
    return { index, value: rate ?? 0, color: index === selectedIndex ? colors.text : restingColor };
  });
  return (
    <View className="gap-1">
      <ChartFrame
        label={t("wind.label", { sport: t(`shared:sport.${sport}`) })}
        height={120}
        domain={{ pointCount: groups.length, min: 0, max: bestRate * HEADROOM_FACTOR }}
        scrubber={{
          index: selectedIndex,
          onChange: setSelectedIndex,
          valueText: texts[selectedIndex] ?? "",
          isCursorHidden: true,
        }}
      >
        {(scale) => (
          <>
            <BarSeries scale={scale} bars={bars} />
            {groups.map(({ key, rate }, index) => (
              <SvgText
                key={key.minKt}
                x={scale.getX(index)}
                y={scale.getY(rate ?? 0) - 7}
                textAnchor="middle"
                fontFamily={FONTS.number}
                fontSize={18}
                fill={rate === null ? colors.textMuted : colors.text}
              >
                {rate === null ? NO_VALUE : formatPercent(rate)}
              </SvgText>
            ))}
          </>
        )}
      </ChartFrame>
      <View aria-hidden className="flex-row">
        {groups.map(({ key }) => (
          <Text
            key={key.minKt}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.15}
            className="flex-1 text-center"
            style={{ fontSize: 12 }}
          >
            {formatKnotRange(key)}
          </Text>
        ))}
      </View>
      <Text aria-hidden variant="captionStrong" className="mt-1">
        {texts[selectedIndex]}
      </Text>
    </View>
  );
}

export function WindPanel({ sport, comparison }: WindPanelProps): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  return (
    <InsightPanel
      title={t("wind.title", { sport: t(`shared:sport.${sport}`) })}
      sample={describeAttemptCount(sumGroups(comparison).attemptCount)}
    >
      {comparison.ratedGroupCount > 0 && <WindChart sport={sport} comparison={comparison} />}
      <ComparisonNote
        subject="wind"
        comparison={comparison}
        getName={formatWindBin}
        advice={t("wind.advice")}
      />
    </InsightPanel>
  );
}
