import type { Gesture } from "../input/GestureRecognizer";
import {
  type Action,
  isRideScreen,
  LIVE_SCREEN,
  type NavigationState,
  type Notice,
  type Option,
} from "./screen";

function interpretLiveGesture(gesture: Gesture, notice: Notice | undefined): Action | null {
  switch (gesture) {
    case "click":
      return { type: "log", result: "landed" };
    case "doubleClick":
    case "secondaryClick":
      return { type: "log", result: "bailed" };
    case "hold":
    case "tertiaryClick":
      if (notice?.type === "suggestion") {
        return { type: "select", trickId: notice.suggestion.trickId };
      }
      return {
        type: "show",
        screen: { name: "menu" },
        focusId: notice?.type === "result" ? "undo" : undefined,
      };
    case "rotateUp":
      return { type: "show", screen: { name: "resultChoice" }, focusId: "landed" };
    case "rotateDown":
      return { type: "show", screen: { name: "resultChoice" }, focusId: "bailed" };
    default:
      return null;
  }
}

/** Water invents touches, so in a ride only a long press after a rotation counts. */
function isIgnoredTouch(gesture: Gesture, { screen, inputMode }: NavigationState): boolean {
  if (!isRideScreen(screen)) return false;
  if (gesture === "longPress") return inputMode !== "rotary";
  return gesture === "tap" || gesture === "buttonTap";
}

function moveCursor(state: NavigationState, step: number, optionCount: number): Action {
  const index = state.cursor + step;
  // The result choice mirrors the screen's top and bottom, so it does not wrap.
  const cursor =
    state.screen.name === "resultChoice"
      ? Math.min(Math.max(index, 0), optionCount - 1)
      : (index + optionCount) % optionCount;
  return { type: "moveCursor", cursor };
}

/** The keys keep their live meaning here, so that a brushed crown cannot change a result. */
export function acceptsResultKeys({ screen }: NavigationState): boolean {
  return screen.name === "live" || screen.name === "resultChoice";
}

const KEY_GESTURES: Gesture[] = ["click", "doubleClick", "hold", "secondaryClick", "tertiaryClick"];

export function isKeyGesture(gesture: Gesture): boolean {
  return KEY_GESTURES.includes(gesture);
}

/** Returns null for a gesture that does nothing on the current screen. */
export function interpretGesture(
  gesture: Gesture,
  state: NavigationState,
  options: Option[],
): Action | null {
  const { screen, cursor } = state;
  if (isIgnoredTouch(gesture, state)) return null;
  if (screen.name === "live") return interpretLiveGesture(gesture, screen.notices[0]);
  if (acceptsResultKeys(state) && isKeyGesture(gesture)) {
    return interpretLiveGesture(gesture, undefined);
  }

  const confirmation = options[cursor]?.action;
  if (!confirmation) return null;
  switch (gesture) {
    case "click":
    case "tap":
      return options.length === 1 ? confirmation : moveCursor(state, 1, options.length);
    case "rotateDown":
      return moveCursor(state, 1, options.length);
    case "rotateUp":
    case "secondaryClick":
      return moveCursor(state, -1, options.length);
    case "hold":
    case "longPress":
    case "buttonTap":
      return confirmation;
    case "tertiaryClick":
      return isRideScreen(screen) ? { type: "show", screen: LIVE_SCREEN } : null;
    case "doubleClick":
      return null;
  }
}
