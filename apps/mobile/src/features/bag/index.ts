export { GoldProgress } from "./GoldProgress";
export { useTrickHistory } from "./history/useTrickHistory";
export { LevelPanel } from "./LevelPanel";
export { CardRevealHost } from "./reveal/CardRevealHost";
export { revealCards, useIsRevealing } from "./reveal/revealQueue";
