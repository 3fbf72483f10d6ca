export { useLiveTricks } from "./live/useLiveTricks";
export { RecordingHost } from "./RecordingHost";
export { getRecorder } from "./recorder/getRecorder";
export { StartSessionButton } from "./StartSessionButton";
