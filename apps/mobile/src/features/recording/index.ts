export { RecordingHost } from "./RecordingHost";
export { getRecorder } from "./recorder/getRecorder";
export { StartSessionButton } from "./StartSessionButton";
