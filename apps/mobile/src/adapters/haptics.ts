import * as Haptics from "expo-haptics";

import type { HapticPattern, HapticsService } from "../services/haptics";

const EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  landed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  bailed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  card: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  selection: () => Haptics.selectionAsync(),
};

export const hapticsService: HapticsService = {
  play: (pattern) => {
    // Haptics are optional feedback: a device that refuses one must not fail the action.
    EFFECTS[pattern]().catch(() => undefined);
  },
};
