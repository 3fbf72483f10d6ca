import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

/** uuid reads the global `crypto`, which Expo does not install, so the bytes are passed in. */
export function createId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
