import {
  computeSessionSeries,
  formatSpeed,
  joinMeasurement,
  type Session,
} from "@spindrift/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SkeletonList, Text } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";
import type { SessionTrack } from "../useSessionTrack";
import { RideChart } from "./RideChart";
import { StartConditions } from "./StartConditions";

const HEART_RATE_MARGIN_BPM = 15;

type RideDetailsProps = {
  session: Session;
  trackQuery: SessionTrack["query"];
  selectedTime: number | null;
  onSelectTime: (time: number | null) => void;
};

export function RideDetails({
  session,
  trackQuery,
  selectedTime,
  onSelectTime,
}: RideDetailsProps): ReactElement {
  const { t } = useTranslation("sessions");
  const colors = useThemeColors();
  const { units } = useProfile();
  const track = trackQuery.data;
  const { times, speedsKmh, heartRates } = useMemo(
    () => computeSessionSeries(session, track?.points ?? [], track?.route ?? []),
    [session, track],
  );

  const knownSpeeds = speedsKmh.filter((speed) => speed !== null);
  const knownHeartRates = heartRates.filter((heartRate) => heartRate !== null);
  const fastestIndex = speedsKmh.indexOf(Math.max(...knownSpeeds));
  const chartProps = {
    times,
    timeZone: session.timeZone,
    selectedIndex: Math.max(0, selectedTime === null ? fastestIndex : times.indexOf(selectedTime)),
    onSelectIndex: (index: number) => onSelectTime(times[index] ?? null),
  };

  return (
    <>
      {trackQuery.isPending && <SkeletonList rowCount={2} rowHeight={170} />}
      {knownSpeeds.length > 0 && (
        <RideChart
          {...chartProps}
          title={t("ride.speed")}
          color={colors.link}
          min={0}
          values={speedsKmh}
          formatValue={(speedKmh) => joinMeasurement(formatSpeed(speedKmh, units))}
        />
      )}
      {knownHeartRates.length > 0 && (
        <RideChart
          {...chartProps}
          title={t("ride.heartRate")}
          color={colors.danger}
          min={Math.min(...knownHeartRates) - HEART_RATE_MARGIN_BPM}
          values={heartRates}
          formatValue={(heartRate) => t("ride.bpm", { value: Math.round(heartRate) })}
        />
      )}
      {session.conditions && <StartConditions conditions={session.conditions} />}
      {session.avgHr === null && (
        <Text variant="caption" tone="muted">
          {t("ride.noHeartRate")}
        </Text>
      )}
    </>
  );
}
