import { type AttemptResult, type CardAward, getDeviceTimeZone, type Session } from "@spindrift/domain";
import { createStore } from "zustand/vanilla";

import { openAccountDatabase } from "../../../db/accountDatabase";
import type { Database } from "../../../db/database";
import { i18n } from "../../../i18n/i18n";
import { saveAttempt } from "../../../repositories/attempts";
import { endSession, startSession } from "../../../repositories/recording";
import { deleteSession } from "../../../repositories/sessions";
import type { LocationFix } from "../../../services/location";
import type { Services } from "../../../services/services";
import { HeartRateMonitor } from "./HeartRateMonitor";
import { Recording } from "./Recording";

/** At 1 Hz this stays under the server's limit of 100,000 points. */
const MAX_DURATION_MS = 24 * 3_600_000;

/** After a restart, tracking continues unasked only if the session was active this recently. */
const MAX_SILENT_RESUME_GAP_MS = 5 * 60_000;

export type RecorderState = {
  recording: Recording | null;
  /** The app was terminated during `recording`, and the rider has not chosen to resume it yet. */
  isInterrupted: boolean;
  /** The latest points could not be stored. They are kept in memory and retried. */
  hasSaveFailed: boolean;
  hasTrackingFailed: boolean;
};

const IDLE_STATE: RecorderState = { recording: null, isInterrupted: false, hasSaveFailed: false, hasTrackingFailed: false };

/** Records the phone's one session. It needs no React tree, so it also runs in a background launch. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => IDLE_STATE);
  readonly heartRate: HeartRateMonitor;
  private restoration: Promise<void> | null = null;
  /** Set while fixes and heart rate go into the recording. */
  private releaseHeartRate: (() => void) | null = null;

  constructor(private readonly services: Services) {
    this.heartRate = new HeartRateMonitor(services, (bpm) => this.handleHeartRate(bpm));
    services.location.setFixHandler((fixes) =>
      this.handleFixes(fixes).catch(services.crashReporter.reportError),
    );
  }

  /** Loads the signed-in rider's running session once, and stops tracking that nothing needs. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadStoredSession().catch((error) => {
      this.restoration = null;
      throw error;
    });
    return this.restoration;
  }

  async startSession(database: Database, details: Pick<Session, "sport" | "spotId" | "conditions">): Promise<void> {
    await this.restoreSession();
    if (!this.state.getState().recording) {
      const session = await startSession(database, {
        ...details,
        id: this.services.createId(),
        name: "",
        startedAt: this.services.clock.getTime(),
        timeZone: getDeviceTimeZone(),
      });
      this.state.setState({ recording: new Recording(database, session) });
    }
    await this.resumeSession();
  }

  /** Also starts tracking after the rider grants the permission mid-session. Never rejects. */
  async resumeSession(): Promise<void> {
    if (!this.state.getState().recording) return;
    this.state.setState({ isInterrupted: false });
    this.releaseHeartRate ??= this.heartRate.acquire();
    const { location, crashReporter } = this.services;
    try {
      if ((await location.getPermission()).foreground !== "granted") return;
      const title = i18n.t("recording:notice.title");
      await location.startTracking({ title, body: i18n.t("recording:notice.body") });
      this.state.setState({ hasTrackingFailed: false });
    } catch (error) {
      crashReporter.reportError(error);
      this.state.setState({ hasTrackingFailed: true });
    }
  }

  /** Returns the cards that the attempt dealt. */
  async logAttempt(trickId: string, result: AttemptResult): Promise<CardAward[]> {
    const recording = this.getRecording();
    const { database, session } = recording;
    const now = this.services.clock.getTime();
    return saveAttempt(database, {
      id: this.services.createId(),
      sessionId: session.id,
      trickId,
      result,
      at: Math.min(Math.max(now, session.startedAt), getDeadline(session)),
      ...(recording.getLiveReading(now).position ?? { lat: null, lon: null }),
      edited: false,
    });
  }

  /** An interrupted or overlong session ends at its last activity. After a rejection it still runs. */
  async endSession(): Promise<Session> {
    const recording = this.getRecording();
    const { database, session } = recording;
    const isRunningNow = !this.state.getState().isInterrupted && this.canResume(session);
    await recording.savePoints();
    const endedAt = isRunningNow ? this.services.clock.getTime() : session.startedAt;
    const endedSession = await endSession(database, session.id, endedAt);
    await this.stopRecording();
    return endedSession;
  }

  async discardSession(): Promise<void> {
    const { database, session } = this.getRecording();
    await deleteSession(database, session.id);
    await this.stopRecording();
  }

  /** For a sign-out: the session stays in its rider's database, as if the app had been terminated. */
  async releaseAccount(): Promise<void> {
    this.restoration = null;
    await this.stopRecording();
  }

  canResume(session: Session): boolean {
    return this.services.clock.getTime() < getDeadline(session);
  }

  private getRecording(): Recording {
    const { recording } = this.state.getState();
    if (!recording) throw new Error("No session is recording.");
    return recording;
  }

  private async loadStoredSession(): Promise<void> {
    const { clock, credentials, sqlite } = this.services;
    const userId = (await credentials.load())?.userId;
    const recording = userId ? await Recording.load(await openAccountDatabase(sqlite, userId)) : null;
    if (!userId) this.restoration = null;
    this.state.setState({ ...IDLE_STATE, recording, isInterrupted: recording !== null });

    // The system may still be running the task that the terminated process registered.
    const isRecent = recording && clock.getTime() - recording.lastActivityAt <= MAX_SILENT_RESUME_GAP_MS;
    if (isRecent) this.releaseHeartRate ??= this.heartRate.acquire();
    else await this.stopSensors();
  }

  private async handleFixes(fixes: LocationFix[]): Promise<void> {
    if (!this.state.getState().recording) await this.restoreSession();
    const recording = this.getActiveRecording();
    if (!recording) return this.stopSensors();
    recording.addFixes(fixes.filter(({ t }) => t <= getDeadline(recording.session)));
    // Android pauses timers in the background, so fixes also drive the sensor's reconnection.
    void this.heartRate.connectSensor();
    await this.savePoints(recording);
  }

  private handleHeartRate(bpm: number): void {
    const recording = this.getActiveRecording();
    if (!recording) return;
    recording.addHeartRate(this.services.clock.getTime(), bpm);
    void this.savePoints(recording);
  }

  /** The recording that takes points now. */
  private getActiveRecording(): Recording | null {
    const { recording } = this.state.getState();
    return recording && this.releaseHeartRate && this.canResume(recording.session) ? recording : null;
  }

  private async savePoints(recording: Recording): Promise<void> {
    try {
      await recording.savePoints();
      if (this.state.getState().hasSaveFailed) this.state.setState({ hasSaveFailed: false });
    } catch (error) {
      if (!this.state.getState().hasSaveFailed) this.services.crashReporter.reportError(error);
      this.state.setState({ hasSaveFailed: true });
    }
  }

  private async stopRecording(): Promise<void> {
    this.state.setState(IDLE_STATE);
    await this.stopSensors();
  }

  /** Never rejects: a task that fails to stop is stopped again when its next fix arrives. */
  private async stopSensors(): Promise<void> {
    this.releaseHeartRate?.();
    this.releaseHeartRate = null;
    await this.services.location.stopTracking().catch(this.services.crashReporter.reportError);
  }
}

function getDeadline(session: Session): number {
  return session.startedAt + MAX_DURATION_MS;
}
