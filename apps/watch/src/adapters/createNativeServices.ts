import { getRandomValues } from "expo-crypto";
import { Storage } from "expo-sqlite/kv-store";
import { v7 } from "uuid";

import type { WatchServices } from "../services/services";
import { deviceService } from "./device";
import { createInputService } from "./input";
import { peripheralService } from "./peripheral";
import { sensorService } from "./sensors";

export function createNativeServices(): WatchServices {
  return {
    clock: { getTime: () => Date.now() },
    // uuid reads the global `crypto`, which Expo does not install.
    createId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
    device: deviceService,
    input: createInputService(),
    peripheral: peripheralService,
    reportError: (error) => console.error(error),
    sensors: sensorService,
    storage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => void Storage.removeItemSync(key),
    },
  };
}
