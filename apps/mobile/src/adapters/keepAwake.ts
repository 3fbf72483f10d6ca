import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "../services/keepAwake";

const TAG = "live-session";

// Both calls reject on Android while the app has no activity, when there is no screen to keep on.
export const keepAwakeService: KeepAwakeService = {
  acquire: () => {
    activateKeepAwakeAsync(TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(TAG).catch(() => undefined);
  },
};
