import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import type { FakeControls } from "@spindrift/fakes/src/createFakeServices";
import type { revealCards } from "@spindrift/mobile/src/features/bag";
import type { RootStackParams } from "@spindrift/mobile/src/navigation/params";

/** What the phone view exposes as `window.spindrift` to the control panel and to Playwright. */
export type PreviewHandle = FakeControls & {
  navigation: NavigationContainerRefWithCurrent<RootStackParams>;
  revealCards: typeof revealCards;
  /** Runs `sql` on a rider's database, for example to make a later read fail. */
  runSql: (userId: string, sql: string) => Promise<void>;
  /** Makes every later read and write of a rider's database wait, until the page is reloaded. */
  lockDatabase: (userId: string) => Promise<void>;
};

declare global {
  // biome-ignore lint/style/useConsistentTypeDefinitions: declaration merging needs an interface.
  interface Window {
    spindrift: PreviewHandle;
  }
}
