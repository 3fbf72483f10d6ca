import type { HapticPattern, HapticsService } from "@spindrift/mobile/src/services/haptics";

export type FakeHaptics = HapticsService & { playedPatterns: HapticPattern[] };

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, play: (pattern) => void playedPatterns.push(pattern) };
}
