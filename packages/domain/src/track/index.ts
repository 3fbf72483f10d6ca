export {
  type GpsQuality,
  type LiveReading,
  TrackAccumulator,
} from "./accumulator";
export { KMH_PER_MPS } from "./fix";
export { HeartRateMerger, isValidHeartRate } from "./heartRate";
export * from "./position";
export type { RoutePoint } from "./positionFilter";
export * from "./route";
export { thinTrack } from "./thinning";
