import {
  type AttemptResult,
  type CardAward,
  getDeviceTimeZone,
  MINUTE_MS,
  type Session,
} from "@spindrift/domain";
import { createStore } from "zustand/vanilla";

import { openAccountDatabase } from "../../../db/accountDatabase";
import { saveAttempt } from "../../../repositories/attempts";
import { endSession, startSession } from "../../../repositories/recording";
import { deleteSession } from "../../../repositories/sessions";
import type { LocationFix } from "../../../services/location";
import type { Services } from "../../../services/services";
import { Recording } from "./Recording";
import { SensorFeed } from "./SensorFeed";

/** Stored apart from the credentials, which a 401 in the middle of a session clears. */
const USER_ID_KEY = "recorderUserId";

/** After a restart, tracking continues unasked only if the session was active this recently. */
const MAX_SILENT_RESUME_GAP_MS = 5 * MINUTE_MS;

export type RecorderState = {
  recording: Recording | null;
  /** The app was terminated during `recording`, and the rider has not chosen to resume it yet. */
  isInterrupted: boolean;
};

/** Records the phone's one session. It needs no React tree, so it also runs in a background launch. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({ recording: null, isInterrupted: false }));
  readonly sensors: SensorFeed;
  private account: { userId: string; restoration: Promise<void> } | null = null;

  constructor(private readonly services: Services) {
    this.sensors = new SensorFeed(services);
    services.location.setFixHandler((fixes) =>
      this.handleFixes(fixes).catch(services.crashReporter.reportError),
    );
  }

  /** Loads the rider's running session once, and stops tracking that nothing needs. */
  openAccount(userId: string): Promise<void> {
    if (this.account?.userId !== userId) {
      const restoration = this.restoreSession(userId).catch((error) => {
        this.account = null;
        throw error;
      });
      this.account = { userId, restoration };
    }
    return this.account.restoration;
  }

  /**
   * Stops using the database of `userId`, and leaves any other rider's recording alone. A running
   * session stays in that database, as if the app had been terminated.
   */
  async releaseAccount(userId: string): Promise<void> {
    await this.account?.restoration.catch(() => undefined);
    if ((await this.services.preferences.getItem(USER_ID_KEY)) !== userId) return;
    this.account = null;
    await this.stopRecording();
    await this.services.preferences.removeItem(USER_ID_KEY);
  }

  async startSession(
    userId: string,
    details: Pick<Session, "sport" | "spotId" | "conditions">,
  ): Promise<void> {
    await this.openAccount(userId);
    const database = await openAccountDatabase(this.services.sqlite, userId);
    const session = await startSession(database, {
      ...details,
      id: this.services.createId(),
      name: "",
      startedAt: this.services.clock.getTime(),
      timeZone: getDeviceTimeZone(),
    });
    if (!this.state.getState().recording)
      this.state.setState({ recording: new Recording(database, session) });
    await this.resumeSession();
  }

  /** Also starts tracking after the rider grants the permission mid-session. Never rejects. */
  async resumeSession(): Promise<void> {
    const { recording } = this.state.getState();
    if (!recording) return;
    this.state.setState({ isInterrupted: false });
    this.sensors.attachRecording(recording);
    await this.sensors.startTracking();
  }

  /** Returns the cards that the attempt dealt. */
  async logAttempt(trickId: string, result: AttemptResult): Promise<CardAward[]> {
    const recording = this.getRecording();
    const now = this.services.clock.getTime();
    return saveAttempt(recording.database, {
      id: this.services.createId(),
      sessionId: recording.session.id,
      trickId,
      result,
      at: recording.clampTime(now),
      ...(recording.getLiveReading(now).position ?? { lat: null, lon: null }),
      edited: false,
    });
  }

  /** An interrupted or expired session ends at its last activity. After a rejection it still runs. */
  async endSession(): Promise<Session> {
    const recording = this.getRecording();
    const { database, session } = recording;
    const now = this.services.clock.getTime();
    const isRunning = !this.state.getState().isInterrupted && !recording.isExpired(now);
    await recording.savePoints();
    const endedSession = await endSession(
      database,
      session.id,
      isRunning ? now : session.startedAt,
    );
    await this.stopRecording();
    return endedSession;
  }

  async discardSession(): Promise<void> {
    const { database, session } = this.getRecording();
    await deleteSession(database, session.id);
    await this.stopRecording();
  }

  private getRecording(): Recording {
    const { recording } = this.state.getState();
    if (!recording) throw new Error("No session is recording.");
    return recording;
  }

  private async restoreSession(userId: string): Promise<void> {
    const { clock, preferences, sqlite } = this.services;
    // The running session of a rider whose sign-in expired must not continue for another rider.
    if (this.state.getState().recording) await this.stopRecording();
    await preferences.setItem(USER_ID_KEY, userId);
    const recording = await Recording.load(await openAccountDatabase(sqlite, userId));
    this.state.setState({ recording, isInterrupted: recording !== null });

    if (recording && clock.getTime() - recording.lastActivityAt <= MAX_SILENT_RESUME_GAP_MS) {
      this.sensors.attachRecording(recording);
    } else {
      await this.sensors.stopSensors();
    }
  }

  private async handleFixes(fixes: LocationFix[]): Promise<void> {
    // Without a recording in memory, the system has launched the app for the location task.
    if (!this.state.getState().recording) {
      const storedUserId = await this.services.preferences.getItem(USER_ID_KEY);
      const userId = this.account?.userId ?? storedUserId;
      if (userId) await this.openAccount(userId);
    }
    await this.sensors.addFixes(fixes);
  }

  private stopRecording(): Promise<void> {
    this.state.setState({ recording: null, isInterrupted: false });
    return this.sensors.stopSensors();
  }
}
