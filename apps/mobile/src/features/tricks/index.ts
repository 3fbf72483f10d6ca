export { TrickPickerDialog } from "./search/TrickPickerDialog";
export { useUpNext } from "./useUpNext";
