import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Spindrift",
  slug: "spindrift-watch",
  version: "1.0.0",
  platforms: ["android"],
  icon: "../mobile/assets/icon.png",
  android: {
    // Google Play lists a watch app under the application id of its phone app.
    package: "app.spindrift",
    // Version codes are unique across the phone's and the watch's builds.
    versionCode: 1_000_001,
    adaptiveIcon: {
      foregroundImage: "../mobile/assets/adaptive-icon.png",
      backgroundColor: "#07202E",
    },
    allowBackup: false,
    // The predictive gesture would keep the Back key from reaching the app.
    predictiveBackGestureEnabled: false,
    permissions: [
      "android.permission.BLUETOOTH_ADVERTISE",
      "android.permission.BLUETOOTH_CONNECT",
      "android.permission.BODY_SENSORS",
      "android.permission.health.READ_HEART_RATE",
      "android.permission.FOREGROUND_SERVICE_HEALTH",
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager persists its job across reboots and crashes without this permission.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-location", { isAndroidForegroundServiceEnabled: true }],
    "expo-sqlite",
    "./plugins/withWearOs",
  ],
};

export default config;
