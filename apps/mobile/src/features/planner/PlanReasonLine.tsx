import {
  formatHeight,
  joinMeasurement,
  type PlanItem,
  type PlanReason,
  type Trick,
} from "@spindrift/domain";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Star from "lucide-react-native/icons/star";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type IconComponent, Text } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { type ThemeColors, useThemeColors } from "../../theme";

const REASON_ICONS: Record<PlanReason, { icon: IconComponent; color: keyof ThemeColors }> = {
  warmUp: { icon: Flame, color: "success" },
  goal: { icon: Flag, color: "link" },
  goalPath: { icon: Flag, color: "link" },
  recentBail: { icon: RotateCcw, color: "danger" },
  upNext: { icon: LockOpen, color: "link" },
  roadToGold: { icon: Star, color: "goldText" },
  fromBag: { icon: Star, color: "goldText" },
  outsideConditions: { icon: Wind, color: "warning" },
  nextStep: { icon: Lock, color: "textMuted" },
};

/** Why the trick is on the plan, or the conditions that it needs. */
export function PlanReasonLine({ trick, reason }: PlanItem): ReactElement {
  const { t } = useTranslation("planner");
  const colors = useThemeColors();
  const { units } = useProfile();
  const { icon: Icon, color } = REASON_ICONS[reason];

  function describeLimits({ minWindKt = 0, maxWindKt, minWaveM }: Trick): string {
    const limits = [
      maxWindKt && t("limit.windRange", { min: minWindKt, max: maxWindKt }),
      !maxWindKt && minWindKt && t("limit.minWind", { min: minWindKt }),
      minWaveM && t("limit.minWave", { height: joinMeasurement(formatHeight(minWaveM, units)) }),
    ];
    return limits.filter(Boolean).join(", ");
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon size={14} strokeWidth={2.5} color={colors[color]} />
      <Text variant="caption" tone="muted" className="flex-1">
        {t(`reason.${reason}`, { limits: describeLimits(trick) })}
      </Text>
    </View>
  );
}
