export { ModerationButton } from "./ModerationButton";
export { ReportDialog } from "./ReportDialog";
export { useBlockedRiders } from "./useBlockedRiders";
export { useBlockRider } from "./useBlockRider";
