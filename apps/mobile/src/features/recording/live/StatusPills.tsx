import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "../../../components";
import { useNow } from "../../../hooks/useNow";
import { useThemeColors } from "../../../theme";
import { findLocationProblem } from "../locationProblem";
import type { Recording } from "../recorder/Recording";
import { useLocationPermission } from "../useLocationPermission";
import { useHeartRate, useRecorder } from "../useRecorder";

const PILL_CLASSES =
  "h-9 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-2";
const GPS_TONES = {
  good: "success",
  weak: "warning",
  searching: "warning",
  off: "danger",
} as const;

export function GpsPill({
  recording,
  isCompact,
}: {
  recording: Recording;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation("recording");
  const colors = useThemeColors();
  const { gpsQuality } = recording.getLiveReading(useNow(1000));
  const { permission } = useLocationPermission();
  const problem = permission && findLocationProblem(permission);
  const { hasTrackingFailed } = useStore(useRecorder().sensors.state);
  const isOff = hasTrackingFailed || (problem && problem !== "backgroundDenied");
  const status = isOff ? "off" : gpsQuality;
  const tone = GPS_TONES[status];
  return (
    <View
      accessible
      role="status"
      aria-label={t(`live.gps.${status}`)}
      className={`${PILL_CLASSES} shrink`}
    >
      <Satellite size={15} color={colors[tone]} />
      <Text
        variant="captionStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="shrink"
      >
        {t(isCompact ? `live.gpsShort.${status}` : `live.gps.${status}`)}
      </Text>
    </View>
  );
}

export function HeartRatePill(): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { bpm } = useHeartRate();
  return (
    <Pressable
      role="button"
      aria-label={bpm ? t("live.heartRate", { bpm }) : t("live.noHeartRate")}
      onPress={() => navigation.navigate("HeartRateSensor")}
      className="h-11 justify-center active:opacity-60"
    >
      <View className={PILL_CLASSES}>
        <Heart size={15} color={bpm ? colors.bailed : colors.textMuted} />
        <Text variant="captionStrong" tone={bpm ? "default" : "muted"} maxFontSizeMultiplier={1.15}>
          {bpm ?? "– –"}
        </Text>
      </View>
    </Pressable>
  );
}
