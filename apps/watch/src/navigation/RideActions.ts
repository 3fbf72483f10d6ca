import { type AttemptResult, findCardAwards, MINUTE_MS } from "@spindrift/domain";

import type { WatchData } from "../library/WatchData";
import type { Recorder } from "../recording/Recorder";
import type { WatchServices } from "../services/services";
import type { Navigator } from "./Navigator";
import { LIVE_SCREEN, type Notice, type RideSetup } from "./screen";
import { VIBRATIONS } from "./vibrations";

/** After a shorter interruption the rider is still on the water, so recording just goes on. */
const SILENT_RESUME_WINDOW_MS = 5 * MINUTE_MS;

/** What the rider does from the start of a session to its end. */
export class RideActions {
  constructor(
    private readonly services: WatchServices,
    private readonly data: WatchData,
    private readonly recorder: Recorder,
    private readonly navigator: Navigator,
  ) {}

  /** Handles a session that was recording when the process last stopped. */
  recover(): void {
    const now = this.services.clock.getTime();
    if (!this.data.sessions.findRecording()) this.recorder.stopSensors();
    else if (this.recorder.hasExpired(now)) this.end();
    else if (now - this.recorder.getLastActivityTime() <= SILENT_RESUME_WINDOW_MS) this.resume();
    else {
      this.recorder.stopSensors();
      this.navigator.show({ name: "resume" });
    }
  }

  async requestStart(setup: RideSetup): Promise<void> {
    if (!this.data.library.isPaidAt(this.services.clock.getTime())) {
      this.navigator.show({ name: "subscription" });
      return;
    }
    const { hasLocation, hasHeartRate } = await this.services.sensors.requestPermissions();
    if (hasLocation && hasHeartRate) this.start(setup);
    else {
      const missing = hasLocation ? "heartRate" : "location";
      this.navigator.show({ name: "permission", missing, setup });
    }
  }

  start({ sport, shortlistIds }: RideSetup): void {
    const accountId = this.data.getAccountId();
    // The watch can be unpaired, or started from the phone, while a permission prompt is open.
    if (!accountId || this.data.sessions.findRecording()) return;
    // The server refuses a whole session for one attempt on a trick of another sport.
    const sportTrickIds = shortlistIds.filter((id) => this.data.findTrick(id)?.sport === sport);
    this.recorder.start({ accountId, sport, shortlistIds: sportTrickIds });
    this.navigator.show(LIVE_SCREEN);
  }

  resume(): void {
    this.recorder.startSensors();
    this.navigator.show(LIVE_SCREEN);
  }

  select(trickId: string): void {
    this.recorder.selectTrick(trickId);
    this.navigator.show(LIVE_SCREEN);
  }

  log(result: AttemptResult): void {
    const trickId = this.data.sessions.findRecording()?.selectedTrickId;
    if (!trickId) {
      this.navigator.show({ name: "menu" });
      return;
    }
    const previousEntry = this.data.getBag().get(trickId);
    this.recorder.logAttempt(trickId, result);

    const entry = this.data.getBag().get(trickId);
    const awards = entry ? findCardAwards(previousEntry, entry) : [];
    const suggestion = this.data.findSuggestion();
    const notices: Notice[] = [{ type: "result", trickId, result }];
    for (const award of awards) notices.push({ type: "card", award });
    if (suggestion) notices.push({ type: "suggestion", suggestion });

    this.services.device.vibrate(VIBRATIONS[awards.length > 0 ? "card" : result]);
    this.navigator.show({ name: "live", notices });
  }

  undo(): void {
    const attempt = this.recorder.undoAttempt();
    const notices: Notice[] = attempt ? [{ ...attempt, type: "undone" }] : [];
    this.navigator.show({ name: "live", notices });
  }

  end(): void {
    this.navigator.show({ name: "summary", summary: this.recorder.end() });
  }
}
