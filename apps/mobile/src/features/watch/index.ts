export { scheduleWatchRemoval } from "./link/pairings";
export { WatchLinkHost } from "./link/WatchLinkHost";
export { WatchRemovalHost } from "./link/WatchRemovalHost";
export { SendToWatchButton } from "./plans/SendToWatchButton";
export { RecordOnWatchButton } from "./RecordOnWatchButton";
export { WatchStatusRow } from "./WatchStatusRow";
