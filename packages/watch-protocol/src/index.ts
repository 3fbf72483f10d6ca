export type {
  WatchAttempt,
  WatchCatalog,
  WatchPlan,
  WatchRider,
  WatchSession,
  WatchStatus,
  WatchTrick,
} from "./documents";
export { downloadSession } from "./downloadSession";
export { LinkError, VersionError } from "./errors";
export { computeRevision } from "./messageCodec";
export type { PhoneMessage, RefusalReason, WatchResponse } from "./messages";
export { acceptPhoneConnection, type PhoneConnection } from "./phoneConnection";
export { Reassembler } from "./reassembler";
export {
  decodeTrack,
  decodeTrackIncrementally,
  encodeTrack,
  encodeTrackIncrementally,
} from "./trackCodec";
export { GATT_UUIDS, getMaxFrameSize, type Transport, type TransportListener } from "./transport";
export { RefusedError, WatchClient } from "./watchClient";
