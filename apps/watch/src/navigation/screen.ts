import type { AttemptResult, CardAward, Sport, Suggestion } from "@spindrift/domain";

import type { SessionSummary } from "../recording/Recorder";
import type { SettingsPage } from "../services/services";

/** Shown for a moment during a ride. The keys work as on the live screen meanwhile. */
export type Notice =
  | { type: "result"; trickId: string; result: AttemptResult }
  | { type: "undone"; trickId: string; result: AttemptResult }
  | { type: "card"; award: CardAward }
  | { type: "suggestion"; suggestion: Suggestion }
  | { type: "saveFailed" };

export type RideSetup = { sport: Sport; shortlistIds: string[] };

export type Screen =
  | { name: "home" }
  | { name: "pairRequest"; riderName: string; code: string }
  | { name: "sync" }
  | { name: "unpair" }
  | { name: "subscription" }
  | { name: "permission"; missing: "location" | "heartRate"; setup: RideSetup }
  | { name: "saveFailed" }
  | { name: "resume" }
  | { name: "summary"; summary: SessionSummary }
  | { name: "live"; notices: Notice[] }
  | { name: "resultChoice" }
  | { name: "menu" }
  | { name: "decks" }
  | { name: "sets"; deckId: string }
  | { name: "tricks"; deckId: string; setId: string }
  | { name: "end" };

export const HOME_SCREEN: Screen = { name: "home" };
export const LIVE_SCREEN: Screen = { name: "live", notices: [] };

const RIDE_SCREEN_NAMES: Screen["name"][] = [
  "live",
  "resultChoice",
  "menu",
  "decks",
  "sets",
  "tricks",
  "end",
];

export function isRideScreen(screen: Screen): boolean {
  return RIDE_SCREEN_NAMES.includes(screen.name);
}

export type Action =
  /** The cursor starts on the option with `focusId`, else on the first. */
  | { type: "show"; screen: Screen; focusId?: string }
  | { type: "moveCursor"; cursor: number }
  | { type: "requestStart"; setup: RideSetup }
  | { type: "start"; setup: RideSetup }
  | { type: "resume" }
  | { type: "log"; result: AttemptResult }
  | { type: "select"; trickId: string }
  | { type: "undo" }
  | { type: "end" }
  | { type: "answerPairing"; isAccepted: boolean }
  | { type: "unpair" }
  | { type: "openSettings"; page: SettingsPage };

export type Option = {
  id: string;
  label: string;
  /** A short line above the label. */
  heading?: string;
  /** A short line below the label. */
  detail?: string;
  isDestructive?: boolean;
  action: Action;
};

export type NavigationState = {
  screen: Screen;
  cursor: number;
  /** The input last used. It selects the hints, and only `rotary` arms the screen in a ride. */
  inputMode: "key" | "rotary";
};
