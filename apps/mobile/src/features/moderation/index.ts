export { ModerationButton } from "./ModerationButton";
export { ReportDialog } from "./ReportDialog";
export { useBlockRider } from "./useBlockRider";
