import { formatDistance, formatDuration, formatSpeed } from "@spindrift/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Column, Row } from "../components/Layout";
import { Choice } from "../components/Prompt";
import { Gauge } from "../components/Rim";
import { Text } from "../components/Text";
import { translate } from "../i18n/i18n";
import type { SessionSummary } from "../recording/Recorder";
import { COLORS } from "../theme/theme";
import { useWatchData } from "../WatchContext";

function Stat({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="number">{value}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function SummaryScreen({ summary }: { summary: SessionSummary }): ReactElement {
  const units = useWatchData().library.getRider()?.units ?? "metric";
  const distance = formatDistance(summary.distanceM, units);
  const topSpeed = formatSpeed(summary.maxSpeedKmh, units);
  const { landCount, attemptCount } = summary;

  return (
    <>
      <Column gap={2}>
        <Text variant="label" color={COLORS.accent}>
          {translate("summary.heading")}
        </Text>
        <Text variant="numberLarge">{formatDuration(summary.durationMs)}</Text>
        <Row gap={16}>
          <Stat value={distance.value} label={distance.unit} />
          <Stat value={topSpeed.value} label={translate("summary.topSpeed", topSpeed)} />
          <Stat value={summary.avgHr ?? "–"} label={translate("summary.heartRate")} />
        </Row>
        <Text variant="body" color={landCount > 0 ? COLORS.landed : undefined}>
          {attemptCount > 0
            ? translate("summary.landed", { landCount, attemptCount })
            : translate("summary.noAttempts")}
        </Text>
        <Choice />
      </Column>
      {attemptCount > 0 && <Gauge fraction={landCount / attemptCount} color={COLORS.landed} />}
    </>
  );
}
