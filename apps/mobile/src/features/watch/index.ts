export { hasWatchPairing, scheduleWatchRemoval } from "./link/pairings";
export { usePairing } from "./link/usePairing";
export { WatchLinkHost } from "./link/WatchLinkHost";
export { WatchRemovalHost } from "./link/WatchRemovalHost";
export { SendToWatchButton } from "./plans/SendToWatchButton";
export { RecordOnWatchButton } from "./RecordOnWatchButton";
export { WatchStatusRow } from "./WatchStatusRow";
