export { CrewsHost } from "./CrewsHost";
export {
  countPendingMessages,
  listPendingMessages,
  type PendingMessage,
} from "./chat/pendingMessages";
export { QueuedMessagePanel } from "./chat/QueuedMessagePanel";
export { useUnreadLabel } from "./crewList";
export { InviteLinkHost } from "./invite/pendingInvite";
export { PushBanner } from "./push/PushBanner";
