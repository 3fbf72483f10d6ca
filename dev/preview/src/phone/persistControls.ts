import type { FakeControls } from "@spindrift/fakes/src/createFakeServices";

const STORAGE_KEY = "spindrift.controls";

type SavedControls = { isConnected: boolean; clockOffsetMs: number };

/** A reload stands for an app relaunch, which resets neither the network nor the clock. */
export function persistControls({ clock, network }: FakeControls): void {
  const saved: SavedControls | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "null");
  if (saved) {
    network.setConnected(saved.isConnected);
    clock.advance(saved.clockOffsetMs);
  }

  window.addEventListener("pagehide", () => {
    const current: SavedControls = {
      isConnected: network.isConnected(),
      clockOffsetMs: clock.getOffsetMs(),
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(current));
  });
}
