export { SportTile } from "./SportTile";
