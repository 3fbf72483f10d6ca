import { getBatteryLevelAsync } from "expo-battery";
import { AppState, Linking, Vibration } from "react-native";

import type { DeviceService } from "../services/services";

/** On Android, expo-battery's listener fires only at the "low" and "okay" thresholds. */
const BATTERY_POLL_INTERVAL_MS = 60_000;

export const deviceService: DeviceService = {
  isInForeground: () => AppState.currentState === "active",
  openSettings: (page) =>
    void (page === "bluetooth"
      ? Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS")
      : Linking.openSettings()),
  vibrate: (patternMs) => Vibration.vibrate(patternMs),

  subscribeToBattery: (listener) => {
    async function reportLevel(): Promise<void> {
      const level = await getBatteryLevelAsync();
      // An unknown level is -1.
      if (level >= 0) listener(Math.round(level * 100));
    }
    void reportLevel();
    const timer = setInterval(reportLevel, BATTERY_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
