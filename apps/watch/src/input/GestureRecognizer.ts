import type { InputEvent } from "../services/services";

export const HOLD_DURATION_MS = 600;
const DOUBLE_CLICK_INTERVAL_MS = 400;

export type Gesture =
  | "click"
  | "doubleClick"
  | "hold"
  | "secondaryClick"
  | "tertiaryClick"
  | "rotateUp"
  | "rotateDown"
  | "tap"
  | "buttonTap"
  | "longPress";

type GestureListener = {
  onGesture: (gesture: Gesture) => void;
  /** While it returns false, a click is reported without waiting for a second one. */
  acceptsDoubleClick: () => boolean;
};

/** Turns key and rotary events into gestures. */
export class GestureRecognizer {
  /** `consumed`: the key is down, and its gesture has been reported. */
  private keyState: "idle" | "pressed" | "released" | "consumed" = "idle";
  private timer: ReturnType<typeof setTimeout> | undefined;
  private rotation = 0;

  constructor(private readonly listener: GestureListener) {}

  handleEvent(event: InputEvent): void {
    if (event.type === "rotate") this.handleRotation(event.delta);
    else if (event.key !== "primary") {
      if (event.type === "keyDown") this.listener.onGesture(`${event.key}Click`);
    } else if (event.type === "keyDown") this.handleKeyDown();
    else this.handleKeyUp();
  }

  private handleKeyDown(): void {
    clearTimeout(this.timer);
    if (this.keyState === "released") {
      this.report("doubleClick", "consumed");
      return;
    }
    this.keyState = "pressed";
    this.timer = setTimeout(() => this.report("hold", "consumed"), HOLD_DURATION_MS);
  }

  private handleKeyUp(): void {
    if (this.keyState === "consumed") this.keyState = "idle";
    if (this.keyState !== "pressed") return;
    clearTimeout(this.timer);
    if (!this.listener.acceptsDoubleClick()) {
      this.report("click", "idle");
      return;
    }
    this.keyState = "released";
    this.timer = setTimeout(() => this.report("click", "idle"), DOUBLE_CLICK_INTERVAL_MS);
  }

  /** Reports at most one step an event, so that a flick of the crown cannot skip options. */
  private handleRotation(delta: number): void {
    const isReversal = Math.sign(delta) !== Math.sign(this.rotation);
    this.rotation = isReversal ? delta : this.rotation + delta;
    if (Math.abs(this.rotation) < 1) return;
    this.rotation = 0;
    this.listener.onGesture(delta > 0 ? "rotateDown" : "rotateUp");
  }

  private report(gesture: Gesture, keyState: "idle" | "consumed"): void {
    this.keyState = keyState;
    this.listener.onGesture(gesture);
  }
}
