import { formatDistance, formatDuration, formatSpeed } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Stat, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useNow } from "../../../hooks/useNow";
import type { Recording } from "../recorder/Recording";

/** Twice a second, so that timer drift never skips a displayed second. */
const REFRESH_INTERVAL_MS = 500;

/** The screen padding and the button on each side of the timer. */
const TIMER_MARGIN = 2 * (16 + 44);
const CHARACTER_WIDTH_EM = 0.46;

type LiveStatsProps = { recording: Recording; isCompact: boolean };

export function LiveTimer({ recording, isCompact }: LiveStatsProps): ReactElement {
  const { t } = useTranslation("recording");
  const { width } = useWindowDimensions();
  const duration = formatDuration(useNow(REFRESH_INTERVAL_MS) - recording.session.startedAt);
  const maxFontSize = isCompact ? 46 : 104;
  const fontSize = Math.min(
    maxFontSize,
    (width - TIMER_MARGIN) / duration.length / CHARACTER_WIDTH_EM,
  );
  return (
    <Text
      variant="numberHuge"
      role="timer"
      aria-label={t("live.timer", { duration })}
      allowFontScaling={false}
      className="flex-1 text-center"
      style={{ fontSize, lineHeight: maxFontSize + 4 }}
    >
      {duration}
    </Text>
  );
}

export function LiveStats({ recording, isCompact }: LiveStatsProps): ReactElement {
  const { t } = useTranslation("recording");
  const { units } = useProfile();
  const { speedKmh, distanceM } = recording.getLiveReading(useNow(REFRESH_INTERVAL_MS));
  const speed = formatSpeed(speedKmh ?? 0, units);
  const size = isCompact ? "medium" : "large";
  return (
    <View className={`flex-row ${isCompact ? "" : "pt-2"}`}>
      <Stat
        label={t("stat.speed")}
        value={speedKmh === null ? "– –" : speed.value}
        unit={speed.unit}
        size={size}
        className="flex-1 items-center"
      />
      <Stat
        label={t("stat.distance")}
        {...formatDistance(distanceM, units)}
        size={size}
        className="flex-1 items-center"
      />
    </View>
  );
}
