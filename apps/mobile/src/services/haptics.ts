export type HapticPattern = "landed" | "bailed" | "card" | "selection";

export type HapticsService = { play: (pattern: HapticPattern) => void };
