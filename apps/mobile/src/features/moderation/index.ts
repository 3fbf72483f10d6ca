export { ReportDialog } from "./ReportDialog";
export { useBlockRider } from "./useBlockRider";
