export { TrickPickerDialog } from "./search/TrickPickerDialog";
export { TrickCardStrip } from "./TrickCardStrip";
export { useUpNext } from "./useUpNext";
