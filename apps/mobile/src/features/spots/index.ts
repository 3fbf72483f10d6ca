export { PositionPicker } from "./PositionPicker";
export { spotNameSchema } from "./spotName";
