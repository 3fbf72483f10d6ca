import type { Position } from "@spindrift/domain";
import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { Linking } from "react-native";

import type {
  LocationFix,
  LocationPermission,
  LocationService,
  PermissionStatus,
} from "../services/location";

const TASK_NAME = "session-tracking";
const POSITION_TIMEOUT_MS = 15_000;
const MAX_CACHED_POSITION_AGE_MS = 60_000;
const WATCH_DISTANCE_M = 1000;

let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;

// At module scope, because the system unregisters a task that is undefined when a fix arrives.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // An error is a temporary loss of position, which the track shows as a gap.
  if (!error) await handleFixes?.(data.locations.map(toFix));
});

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

function toFix(location: Location.LocationObject): LocationFix {
  const { speed, accuracy } = location.coords;
  // iOS reports an unknown speed as -1, and an invalid position as a negative accuracy.
  const isValid = accuracy === null || accuracy >= 0;
  return {
    t: Math.round(location.timestamp),
    ...(isValid ? toPosition(location) : { lat: null, lon: null }),
    speed: speed !== null && speed >= 0 ? speed : null,
    accuracyM: isValid ? accuracy : null,
  };
}

function toStatus({ granted, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function getPermission(): Promise<LocationPermission> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: toStatus(foreground),
    background: toStatus(background),
    isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
    isServiceEnabled,
  };
}

const LOW_POWER_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
};

async function getCurrentPosition(): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await Promise.race([
        Location.getCurrentPositionAsync(LOW_POWER_OPTIONS),
        new Promise<null>((resolve) => {
          timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
        }),
      ]));
    return location && toPosition(location);
  } catch {
    // Both calls reject without permission, and when location is switched off.
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export const locationService: LocationService = {
  getPermission,
  requestForegroundPermission: () =>
    Location.requestForegroundPermissionsAsync().then(getPermission),
  requestBackgroundPermission: () =>
    Location.requestBackgroundPermissionsAsync().then(getPermission),
  openSettings: () => Linking.openSettings(),
  getCurrentPosition,

  watchPosition: (listener) => {
    const subscription = Location.watchPositionAsync(
      { ...LOW_POWER_OPTIONS, distanceInterval: WATCH_DISTANCE_M },
      (location) => listener(toPosition(location)),
    ).catch(() => null);
    return () => void subscription.then((started) => started?.remove());
  },

  setFixHandler: (handler) => {
    handleFixes = handler;
  },

  startTracking: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      // The type for boats: iOS does not snap the route to roads.
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      // Documented as false by default, but true in the native code.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  stopTracking: async () => {
    if (await isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
