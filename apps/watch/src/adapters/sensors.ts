import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
// biome-ignore lint/correctness/useReactNativePlatformComponents: the app runs only on Android.
import { PermissionsAndroid } from "react-native";

import { wearModule } from "../../modules/spindrift-wear";
import { translate } from "../i18n/i18n";
import type { LocationFix, SensorListener, SensorService } from "../services/services";

const TASK_NAME = "watch-session-tracking";

let activeListener: SensorListener | null = null;

function toFix({ timestamp, coords }: Location.LocationObject): LocationFix {
  const { latitude: lat, longitude: lon, speed, accuracy: accuracyM } = coords;
  return { t: Math.round(timestamp), lat, lon, speed, accuracyM };
}

// At module scope, because the system unregisters a task that is undefined when a fix arrives.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (!error) activeListener?.onFixes(data.locations.map(toFix));
});

wearModule.addListener("onHeartRate", ({ bpm }) => activeListener?.onHeartRate(bpm));

async function startLocation(): Promise<void> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return;
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    foregroundService: {
      notificationTitle: translate("appName"),
      notificationBody: translate("notification.route"),
    },
  });
}

/** With the system's location switch off, updates start without an error and never deliver. */
async function requestLocationService(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  // It rejects when the rider declines the system's prompt.
  await Location.enableNetworkProviderAsync().catch(() => undefined);
  return Location.hasServicesEnabledAsync();
}

export const sensorService: SensorService = {
  requestPermissions: async () => {
    const location = await Location.requestForegroundPermissionsAsync();
    const heartRate = await wearModule.requestHeartRatePermission();
    // The session's icon on the watch face is a notification. Recording works without it.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    const hasLocation = location.android?.accuracy === "fine" && (await requestLocationService());
    return { hasLocation, hasHeartRate: heartRate.granted };
  },

  // One sensor's failure must not keep the others from starting.
  start: async (listener) => {
    activeListener = listener;
    await Promise.all([
      startLocation(),
      wearModule.startHeartRate(translate("appName"), translate("notification.heartRate")),
      activateKeepAwakeAsync(TASK_NAME),
    ]);
  },

  stop: async () => {
    activeListener = null;
    await wearModule.stopHeartRate();
    if (await isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    await deactivateKeepAwake(TASK_NAME);
  },
};
