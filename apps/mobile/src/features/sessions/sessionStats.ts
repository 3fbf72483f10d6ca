import {
  type Attempt,
  formatDistance,
  formatSessionDuration,
  formatSpeed,
  type Measurement,
  type Session,
  type Units,
} from "@spindrift/domain";

import { i18n } from "../../i18n/i18n";

export type StatName = "time" | "distance" | "topSpeed" | "heartRate" | "landed" | "tricks";

export type SessionStat = Measurement & { name: StatName };

/** The first `maxCount` of `names` for which the session has a value. */
export function selectSessionStats(
  { session, attempts }: { session: Session; attempts: readonly Attempt[] },
  units: Units,
  names: readonly StatName[],
  maxCount: number,
): SessionStat[] {
  const landedCount = attempts.filter(({ result }) => result === "landed").length;
  const trickCount = new Set(attempts.map(({ trickId }) => trickId)).size;
  const ofTotal = i18n.t("sessions:stat.ofTotal", { count: attempts.length });

  const measurements: Record<StatName, Measurement | false> = {
    time: formatSessionDuration(session.endedAt - session.startedAt),
    distance: session.distanceM > 0 && formatDistance(session.distanceM, units),
    topSpeed: session.maxSpeedKmh > 0 && formatSpeed(session.maxSpeedKmh, units),
    heartRate: session.avgHr !== null && { value: String(session.avgHr), unit: "" },
    landed: attempts.length > 0 && { value: String(landedCount), unit: ofTotal },
    tricks: trickCount > 0 && { value: String(trickCount), unit: "" },
  };
  return names
    .flatMap((name) => {
      const measurement = measurements[name];
      return measurement ? [{ name, ...measurement }] : [];
    })
    .slice(0, maxCount);
}
