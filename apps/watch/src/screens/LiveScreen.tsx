import {
  formatDistance,
  formatDuration,
  formatSpeed,
  type GpsQuality,
  HOUR_MS,
} from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import Heart from "lucide-react-native/icons/heart";
import Satellite from "lucide-react-native/icons/satellite";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "../components/Layout";
import { Gauge } from "../components/Rim";
import { Text } from "../components/Text";
import { translate } from "../i18n/i18n";
import { COLORS } from "../theme/theme";
import { useNavigationState, useWatchData } from "../WatchContext";
import { useLiveValues } from "./useLiveValues";

const LONG_NAME_LENGTH = 22;
/** The gauge is full at the session's top speed, or at this speed while the top speed is lower. */
const MIN_GAUGE_SPEED_KMH = 20;

const GPS_COLORS: Record<GpsQuality, string> = {
  good: COLORS.go,
  weak: COLORS.marginal,
  searching: COLORS.marginal,
};

function SensorStatus({
  gpsQuality,
  hr,
}: {
  gpsQuality: GpsQuality;
  hr: number | null;
}): ReactElement {
  const heartRateLabel =
    hr === null ? translate("live.noHeartRate") : translate("live.heartRate", { bpm: hr });
  return (
    <Row gap={9}>
      <Row gap={3}>
        <Satellite size={13} color={GPS_COLORS[gpsQuality]} />
        <Text variant="label" color={GPS_COLORS[gpsQuality]}>
          {translate(`live.gps.${gpsQuality}`)}
        </Text>
      </Row>
      <View accessible role="img" aria-label={heartRateLabel}>
        <Row gap={3}>
          <Heart size={13} color={COLORS.bailed} />
          <Text variant="label" color={COLORS.bailed}>
            {hr ?? "–"}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

function KeyHint(): ReactElement {
  return (
    <View accessible role="img" aria-label={translate("hint.key.log")}>
      <Row gap={10}>
        <Row gap={2}>
          <Check size={13} strokeWidth={3} color={COLORS.landed} />
          <Text variant="caption">{translate("hint.key.click")}</Text>
        </Row>
        <Row gap={2}>
          <X size={13} strokeWidth={3} color={COLORS.bailed} />
          <Text variant="caption">{translate("hint.key.doubleClick")}</Text>
        </Row>
      </Row>
    </View>
  );
}

export function LiveScreen(): ReactElement {
  const data = useWatchData();
  const { inputMode } = useNavigationState();
  const { speedKmh, maxSpeedKmh, distanceM, durationMs, gpsQuality, hr } = useLiveValues();
  const units = data.library.getRider()?.units ?? "metric";
  const trick = data.findTrick(data.sessions.findRecording()?.selectedTrickId);
  const trickName = trick?.name ?? translate("live.noTrick");
  const speed = speedKmh === null ? null : formatSpeed(speedKmh, units);
  const distance = formatDistance(distanceM, units);

  return (
    <>
      <Column gap={0}>
        <SensorStatus gpsQuality={gpsQuality} hr={hr} />
        {speed ? (
          <>
            <View style={styles.measurement}>
              <Text variant="numberHuge">{speed.value}</Text>
              <Text variant="caption">{speed.unit}</Text>
            </View>
            <View style={styles.measurement}>
              <Text variant="number">{`${formatDuration(durationMs)} · ${distance.value}`}</Text>
              <Text variant="caption">{distance.unit}</Text>
            </View>
          </>
        ) : (
          <>
            <Text variant={durationMs < HOUR_MS ? "numberHuge" : "numberLarge"}>
              {formatDuration(durationMs)}
            </Text>
            <Text variant="body" style={styles.noGps}>
              {translate("live.withoutGps")}
            </Text>
          </>
        )}
        <Text
          variant="title"
          color={COLORS.accent}
          style={{ ...styles.trick, fontSize: trickName.length < LONG_NAME_LENGTH ? 17 : 13 }}
        >
          {trickName}
        </Text>
        {inputMode === "key" ? (
          <KeyHint />
        ) : (
          <Text variant="caption">{translate("hint.rotary.log")}</Text>
        )}
      </Column>
      {speedKmh !== null && (
        <Gauge
          fraction={speedKmh / Math.max(MIN_GAUGE_SPEED_KMH, maxSpeedKmh, speedKmh)}
          color={COLORS.accent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  measurement: { flexDirection: "row", alignItems: "baseline", gap: 3 },
  noGps: { lineHeight: 28 },
  trick: { marginTop: 8, lineHeight: 21 },
});
