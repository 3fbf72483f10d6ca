import type { FakeWatchControls } from "@spindrift/fakes/src/watch/createFakeWatchServices";

declare global {
  // biome-ignore lint/style/useConsistentTypeDefinitions: declaration merging needs an interface.
  interface Window {
    /** What the watch view exposes to Playwright. */
    spindriftWatch: FakeWatchControls;
  }
}
