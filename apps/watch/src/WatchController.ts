import type { Sport } from "@spindrift/domain";

import { type Gesture, GestureRecognizer } from "./input/GestureRecognizer";
import { Library } from "./library/Library";
import { WatchData } from "./library/WatchData";
import { PhoneLink } from "./link/PhoneLink";
import { acceptsResultKeys, interpretGesture, isKeyGesture } from "./navigation/interpretGesture";
import { listOptions } from "./navigation/listOptions";
import { Navigator } from "./navigation/Navigator";
import { PairingActions } from "./navigation/PairingActions";
import { RideActions } from "./navigation/RideActions";
import { type Action, isRideScreen, type Screen } from "./navigation/screen";
import { VIBRATIONS } from "./navigation/vibrations";
import { Recorder } from "./recording/Recorder";
import { SessionRepository } from "./recording/SessionRepository";
import type { WatchServices } from "./services/services";

/**
 * The app without its screens. The entry point creates it outside React, so that a session keeps
 * recording when Android restarts the process without an activity.
 */
export class WatchController {
  readonly data: WatchData;
  readonly recorder: Recorder;
  readonly navigator: Navigator;
  private readonly link: PhoneLink;
  private readonly ride: RideActions;
  private readonly pairing: PairingActions;

  constructor(readonly services: WatchServices) {
    const sessions = new SessionRepository(services.storage);
    this.data = new WatchData(new Library(services.storage), sessions);
    this.recorder = new Recorder(services, sessions);
    this.navigator = new Navigator(services.input.hasAppKey ? "key" : "rotary");
    this.ride = new RideActions(services, this.data, this.recorder, this.navigator);
    this.pairing = new PairingActions(this.data, this.recorder, this.navigator);
    this.link = new PhoneLink(services, this.data, {
      confirmPairing: (riderName, code, signal) => this.pairing.confirm(riderName, code, signal),
      startSession: (sport, firstTrickId) => this.startFromPhone(sport, firstTrickId),
      unpair: (shouldEraseSessions) => this.pairing.unpair(shouldEraseSessions),
    });

    this.data.subscribe(() => this.reconcileScreen());
    this.data.link.subscribe(() => this.reconcileScreen());
    this.ride.recover();
  }

  /** Starts what needs an activity: input and the link. Returns the function that stops them. */
  attach(): () => void {
    const recognizer = new GestureRecognizer({
      onGesture: (gesture) => this.handleGesture(gesture),
      acceptsDoubleClick: () => acceptsResultKeys(this.navigator.store.getState()),
    });
    const stopInput = this.services.input.subscribe((event) => recognizer.handleEvent(event));
    const stopLink = this.link.start();
    // A restart in the background cannot start the foreground services.
    if (isRideScreen(this.navigator.store.getState().screen)) this.recorder.startSensors();
    return () => {
      stopInput();
      stopLink();
    };
  }

  handleGesture(gesture: Gesture): void {
    const state = this.navigator.store.getState();
    const action = interpretGesture(gesture, state, listOptions(state.screen, this.data));
    if (!action) return;

    if (isKeyGesture(gesture)) this.navigator.store.setState({ inputMode: "key" });
    if (gesture === "rotateUp" || gesture === "rotateDown") {
      this.navigator.store.setState({ inputMode: "rotary" });
    }
    if (action.type !== "log") {
      this.services.device.vibrate(VIBRATIONS[action.type === "moveCursor" ? "step" : "confirm"]);
    }
    this.dispatch(action);
  }

  private startFromPhone(sport: Sport, firstTrickId: string | null): void {
    const plan = this.data.library.getRider()?.plans.find((other) => other.sport === sport);
    const trickIds = plan?.trickIds ?? this.data.listUpNextIds(sport);
    const shortlistIds = [...new Set(firstTrickId ? [firstTrickId, ...trickIds] : trickIds)];
    this.services.device.vibrate(VIBRATIONS.confirm);
    this.dispatch({ type: "requestStart", setup: { sport, shortlistIds } });
  }

  private dispatch(action: Action): void {
    this.performAction(action).catch((error) => {
      this.services.reportError(error);
      this.services.device.vibrate(VIBRATIONS.failure);
      this.navigator.show(
        this.data.sessions.findRecording()
          ? { name: "live", notices: [{ type: "saveFailed" }] }
          : { name: "saveFailed" },
      );
    });
  }

  private async performAction(action: Action): Promise<void> {
    switch (action.type) {
      case "show":
        return this.showScreen(action.screen, action.focusId);
      case "moveCursor":
        return this.navigator.show(this.navigator.store.getState().screen, action.cursor);
      case "requestStart":
        return this.ride.requestStart(action.setup);
      case "start":
        return this.ride.start(action.setup);
      case "resume":
        return this.ride.resume();
      case "log":
        return this.ride.log(action.result);
      case "select":
        return this.ride.select(action.trickId);
      case "undo":
        return this.ride.undo();
      case "end":
        return this.ride.end();
      case "answerPairing":
        return this.pairing.answer(action.isAccepted);
      case "unpair":
        return this.pairing.unpair(false);
      case "openSettings":
        return this.services.device.openSettings(action.page);
    }
  }

  private showScreen(screen: Screen, focusId: string | undefined): void {
    const focusIndex = listOptions(screen, this.data).findIndex(({ id }) => id === focusId);
    this.navigator.show(screen, Math.max(focusIndex, 0));
  }

  /** A session can end at its limit, and a list can shrink when the phone sends new data. */
  private reconcileScreen(): void {
    const { screen, cursor } = this.navigator.store.getState();
    if (isRideScreen(screen) && !this.data.sessions.findRecording()) {
      this.navigator.show({ name: "sync" });
    } else if (cursor > 0 && cursor >= listOptions(screen, this.data).length) {
      this.navigator.show(screen);
    }
  }
}
