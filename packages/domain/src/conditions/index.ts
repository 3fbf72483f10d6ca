export { getCompassPoint } from "./direction";
export * from "./outlook";
export {
  type ConditionsSnapshot,
  FORECAST_HOUR_COUNT,
  type ForecastHour,
  findConditionsAt,
  isSnapshotStale,
  listHoursFrom,
  mergeSnapshots,
} from "./snapshot";
export * from "./tide";
export * from "./travel";
export {
  computeVerdict,
  MIN_SURF_WAVE_M,
  type Verdict,
  type VerdictReason,
  type VerdictResult,
} from "./verdict";
export * from "./windRange";
