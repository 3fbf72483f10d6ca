import { wearModule } from "../../modules/spindrift-wear";
import type { InputService, WatchKey } from "../services/services";

const KEYCODE_BACK = 4;
const KEYCODE_STEM_1 = 265;
const KEYCODE_STEM_2 = 266;
const KEYCODE_STEM_3 = 267;

/** Galaxy watches give apps the Back key, and others up to three stem keys. */
const KEYS_BY_CODE: Record<number, WatchKey> = {
  [KEYCODE_BACK]: "primary",
  [KEYCODE_STEM_1]: "primary",
  [KEYCODE_STEM_2]: "secondary",
  [KEYCODE_STEM_3]: "tertiary",
};

export function createInputService(): InputService {
  return {
    hasAppKey: wearModule.hasKey(KEYCODE_STEM_1) || wearModule.hasKey(KEYCODE_BACK),
    subscribe: (listener) => {
      const subscriptions = [
        wearModule.addListener("onKey", ({ keyCode, isDown }) => {
          const key = KEYS_BY_CODE[keyCode];
          if (key) listener({ type: isDown ? "keyDown" : "keyUp", key });
        }),
        // AXIS_SCROLL is negative for the direction that scrolls a list down.
        wearModule.addListener("onRotate", ({ scroll }) =>
          listener({ type: "rotate", delta: -scroll }),
        ),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
