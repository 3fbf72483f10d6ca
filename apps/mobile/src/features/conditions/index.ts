export { describeReason, describeSummary } from "./describeConditions";
export { formatSnapshotAge, getForecastTimeZone } from "./forecastTime";
export { findSessionContext, locateRecordingSession } from "./sessionContext";
export { TravelHost } from "./travel/TravelHost";
export { TravelNotice } from "./travel/TravelNotice";
export { useActiveSpot } from "./travel/useTravel";
export { useSpotSnapshots } from "./useSnapshots";
export { type SpotConditions, useActiveConditions } from "./useSpotConditions";
export { VerdictPanel } from "./VerdictPanel";
