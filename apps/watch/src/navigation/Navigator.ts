import { createStore, type StoreApi } from "zustand/vanilla";

import {
  HOME_SCREEN,
  isRideScreen,
  LIVE_SCREEN,
  type NavigationState,
  type Notice,
  type Screen,
} from "./screen";

const NOTICE_DURATIONS_MS: Record<Notice["type"], number> = {
  result: 2_000,
  undone: 2_000,
  card: 3_000,
  suggestion: 8_000,
  saveFailed: 8_000,
};

/** A forgotten menu would swallow the next result. */
const MENU_TIMEOUT_MS = 15_000;
/** Short, because a long press logs a result while the choice is open. */
const RESULT_CHOICE_TIMEOUT_MS = 5_000;

/** Holds the current screen, and returns to the live screen when a ride screen times out. */
export class Navigator {
  readonly store: StoreApi<NavigationState>;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(inputMode: NavigationState["inputMode"]) {
    this.store = createStore<NavigationState>(() => ({
      screen: HOME_SCREEN,
      cursor: 0,
      inputMode,
    }));
  }

  show(screen: Screen, cursor = 0): void {
    clearTimeout(this.timer);
    this.store.setState({ screen, cursor });

    if (screen.name === "live") {
      const [notice, ...notices] = screen.notices;
      if (notice) this.showLater({ name: "live", notices }, NOTICE_DURATIONS_MS[notice.type]);
    } else if (isRideScreen(screen)) {
      const isResultChoice = screen.name === "resultChoice";
      this.showLater(LIVE_SCREEN, isResultChoice ? RESULT_CHOICE_TIMEOUT_MS : MENU_TIMEOUT_MS);
    }
  }

  private showLater(screen: Screen, delayMs: number): void {
    this.timer = setTimeout(() => this.show(screen), delayMs);
  }
}
