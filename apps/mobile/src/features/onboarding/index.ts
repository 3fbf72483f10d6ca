export { SportPicker } from "./SportPicker";
