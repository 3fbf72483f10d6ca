export { useTrickHistory } from "./history/trickHistory";
export { LevelPanel } from "./LevelPanel";
export { CardRevealHost } from "./reveal/CardRevealHost";
export { revealCards } from "./reveal/revealQueue";
