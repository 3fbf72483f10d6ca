import type { KeepAwakeService } from "@spindrift/mobile/src/services/keepAwake";

export type FakeKeepAwake = KeepAwakeService & { isActive: () => boolean };

export function createFakeKeepAwake(): FakeKeepAwake {
  let holderCount = 0;
  return {
    isActive: () => holderCount > 0,
    acquire: () => {
      holderCount += 1;
      return () => {
        holderCount -= 1;
      };
    },
  };
}
