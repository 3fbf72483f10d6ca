import { execFileSync } from "node:child_process";
import path from "node:path";

import { describe, expect, it } from "vitest";

type Permission = { $: { "android:name": string; "tools:node"?: string } };

type ModResults = {
  android: { manifest: { manifest: { "uses-permission": Permission[]; application: unknown } } };
  ios: { infoPlist: { UIBackgroundModes: string[]; NSAppTransportSecurity: unknown } };
};

/** Runs the app's config plugins in memory. */
function introspectConfig(appName: string): ModResults {
  const json = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.join(__dirname, "../apps", appName),
    encoding: "utf8",
  });
  return JSON.parse(json)._internal.modResults;
}

function listPermissions({ android }: ModResults): string[] {
  return android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("the phone app", () => {
  const config = introspectConfig("mobile");
  const { infoPlist } = config.ios;

  it("declares only the documented Android permissions", () => {
    expect(listPermissions(config)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("has exactly the documented iOS purpose strings", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("runs in the background on iOS only for Bluetooth and location", () => {
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(["bluetooth-central", "location"]);
  });

  it("allows no cleartext traffic on iOS", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });
});

describe("the watch app", () => {
  const config = introspectConfig("watch");

  it("declares only the documented permissions", () => {
    expect(listPermissions(config)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH_ADVERTISE",
      "BLUETOOTH_CONNECT",
      "BODY_SENSORS",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_HEALTH",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WAKE_LOCK",
      "health.READ_HEART_RATE",
    ]);
  });

  it("opens no links", () => {
    expect(JSON.stringify(config.android.manifest.manifest.application)).not.toContain("BROWSABLE");
  });
});
