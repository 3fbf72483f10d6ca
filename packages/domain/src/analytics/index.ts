export * from "./analytics";
export {
  findBestWindows,
  type RatedWindow,
  type SpotForecast,
  type SpotWindow,
} from "./bestWindows";
export type { CalendarWeek, RidingCalendar } from "./calendar";
export {
  type LandingComparison,
  type LandingGroup,
  MIN_GROUP_ATTEMPT_COUNT,
  MIN_GROUP_SESSION_COUNT,
  type WindBin,
} from "./comparison";
export type { CrossTrainingLink, SportShare } from "./crossTraining";
export * from "./heatmap";
export * from "./history";
export {
  type LevelForecast,
  MIN_PACE_DAY_COUNT,
  MIN_PACE_SESSION_COUNT,
  PACE_DAY_COUNT,
} from "./levelForecast";
export {
  type BucketUnit,
  countDaysBetween,
  type DayRange,
  PERIODS,
  type Period,
} from "./periods";
export type { PersonalRecord } from "./records";
