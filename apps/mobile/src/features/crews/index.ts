export { CrewsHost } from "./CrewsHost";
export { countPendingMessages } from "./chat/pendingMessages";
export { useUnreadLabel } from "./crewList";
export { InviteLinkHost } from "./invite/pendingInvite";
export { PushBanner } from "./push/PushBanner";
