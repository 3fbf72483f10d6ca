export { CrewsHost } from "./CrewsHost";
export { useUnreadLabel } from "./crewList";
export { InviteLinkHost } from "./invite/pendingInvite";
export { usePushPermission } from "./push/usePushPermission";
