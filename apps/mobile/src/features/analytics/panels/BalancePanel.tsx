import { joinMeasurement, type SportShare } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "../../../components";
import { SPORT_COLORS, useSystemPalette } from "../../../theme";
import {
  describeSessionCount,
  formatPercent,
  formatRidingTime,
  getLowerSportName,
} from "../formatFigures";
import { InsightPanel, Takeaway, WithheldNote } from "../InsightPanel";

const RING_SIZE = 104;
const RING_WIDTH = 18;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 2;
const NOTABLE_IDLE_DAY_COUNT = 21;

type BalancePanelProps = { balance: readonly SportShare[] };

/** The base shades have a contrast under 3:1 on the dark surface. */
function useSportShade(): "light" | "base" {
  return useSystemPalette() === "dark" ? "light" : "base";
}

function BalanceRing({ balance }: BalancePanelProps): ReactElement {
  const shade = useSportShade();
  const center = RING_SIZE / 2;
  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      {balance.map(({ sport, share }, index) => {
        const start = balance.slice(0, index).reduce((sum, other) => sum + other.share, 0);
        return (
          <Circle
            key={sport}
            cx={center}
            cy={center}
            r={RING_RADIUS}
            fill="none"
            stroke={SPORT_COLORS[sport][shade]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[Math.max(0, share * RING_LENGTH - ARC_GAP), RING_LENGTH]}
            transform={`rotate(${start * 360 - 90} ${center} ${center})`}
          />
        );
      })}
    </Svg>
  );
}

export function BalancePanel({ balance }: BalancePanelProps): ReactElement {
  const { t } = useTranslation(["analytics", "shared"]);
  const shade = useSportShade();
  const sessionCount = balance.reduce((sum, { totals }) => sum + totals.sessionCount, 0);
  const [leading] = balance;
  const panelProps = { title: t("balance.title"), sample: describeSessionCount(sessionCount) };
  if (!leading || balance.filter(({ share }) => share > 0).length < 2) {
    return (
      <InsightPanel {...panelProps}>
        <WithheldNote text={t("balance.withheld")} />
      </InsightPanel>
    );
  }

  const idleSentences = balance.flatMap(({ sport, idleDayCount }) => {
    const name = { sport: getLowerSportName(sport) };
    if (idleDayCount === null) return t("balance.never", name);
    if (idleDayCount < NOTABLE_IDLE_DAY_COUNT) return [];
    return t("balance.idle", { ...name, days: t("count.days", { count: idleDayCount }) });
  });
  const leadingSentence = t("balance.leading", {
    sport: t(`shared:sport.${leading.sport}`),
    share: formatPercent(leading.share),
  });
  return (
    <InsightPanel {...panelProps}>
      <View className="flex-row items-center gap-4">
        <View aria-hidden>
          <BalanceRing balance={balance} />
        </View>
        <View className="flex-1 gap-1">
          {balance.map(({ sport, share, totals }) => (
            <View key={sport} accessible className="flex-row items-center gap-2">
              <View
                className="h-3 w-3 rounded-full"
                style={{ backgroundColor: SPORT_COLORS[sport][shade] }}
              />
              <Text variant="label" className="flex-1">
                {t(`shared:sport.${sport}`)}
                <Text variant="caption" tone="muted">
                  {` · ${joinMeasurement(formatRidingTime(totals.durationMs))}`}
                </Text>
              </Text>
              <Text variant="numberSmall">{formatPercent(share)}</Text>
            </View>
          ))}
        </View>
      </View>
      <Takeaway text={[leadingSentence, ...idleSentences].join(" ")} />
    </InsightPanel>
  );
}
