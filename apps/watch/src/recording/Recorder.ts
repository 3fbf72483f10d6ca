import {
  type AttemptResult,
  getDeviceTimeZone,
  type LiveReading,
  MAX_ATTEMPT_COUNT,
  MAX_SESSION_DURATION_MS,
  TrackAccumulator,
  type TrackStats,
} from "@spindrift/domain";
import type { WatchAttempt } from "@spindrift/watch-protocol";

import type { WatchServices } from "../services/services";
import type { SessionRepository, StoredSession } from "./SessionRepository";
import { TrackRecording } from "./TrackRecording";

export type SessionSummary = TrackStats & {
  durationMs: number;
  attemptCount: number;
  landCount: number;
};

type SessionSetup = Pick<StoredSession, "accountId" | "sport" | "shortlistIds">;

/** The server refuses a time outside the session, which a changed clock would produce. */
function clampTime({ startedAt }: StoredSession, time: number): number {
  return Math.min(Math.max(time, startedAt), startedAt + MAX_SESSION_DURATION_MS);
}

/** Records one session at a time. Every change is stored before it takes effect. */
export class Recorder {
  private track: TrackRecording | null;
  private isSensing = false;

  constructor(
    private readonly services: WatchServices,
    private readonly repository: SessionRepository,
  ) {
    const interrupted = repository.findRecording();
    this.track = interrupted ? new TrackRecording(repository, interrupted) : null;
  }

  start(setup: SessionSetup): void {
    const now = this.services.clock.getTime();
    const session: StoredSession = {
      ...setup,
      id: this.services.createId(),
      startedAt: now,
      endedAt: now,
      timeZone: getDeviceTimeZone(),
      attempts: [],
      isRecording: true,
      selectedTrickId: setup.shortlistIds[0] ?? null,
    };
    this.repository.save(session);
    this.track = new TrackRecording(this.repository, session);
    this.startSensors();
  }

  startSensors(): void {
    const { sensors, clock, reportError } = this.services;
    this.isSensing = true;
    sensors
      .start({
        onFixes: (fixes) => {
          for (const fix of fixes) this.updateTrack((track) => track.addFix(clock.getTime(), fix));
        },
        onHeartRate: (bpm) => this.updateTrack((track) => track.addHeartRate(clock.getTime(), bpm)),
      })
      .catch(reportError);
  }

  stopSensors(): void {
    this.isSensing = false;
    this.services.sensors.stop().catch(this.services.reportError);
  }

  getLiveValues(now: number): LiveReading & TrackStats {
    const accumulator = this.track?.accumulator ?? new TrackAccumulator();
    return { ...accumulator.getLiveReading(now), ...accumulator.getStats() };
  }

  /** The time of the last stored point or attempt. */
  getLastActivityTime(): number {
    const { attempts, startedAt } = this.getSession();
    return Math.max(this.track?.lastPointAt ?? startedAt, attempts.at(-1)?.at ?? startedAt);
  }

  /** Also adds the trick to the menu, so that it is found quickly the next time. */
  selectTrick(trickId: string): void {
    const session = this.getSession();
    const shortlistIds = [...new Set([...session.shortlistIds, trickId])];
    this.repository.save({ ...session, shortlistIds, selectedTrickId: trickId });
  }

  logAttempt(trickId: string, result: AttemptResult): void {
    const session = this.getSession();
    if (session.attempts.length >= MAX_ATTEMPT_COUNT) {
      throw new RangeError(`A session holds at most ${MAX_ATTEMPT_COUNT} attempts.`);
    }
    const now = this.services.clock.getTime();
    const { lat = null, lon = null } = this.getLiveValues(now).position ?? {};
    const at = clampTime(session, Math.max(now, session.attempts.at(-1)?.at ?? 0));
    const attempt = { id: this.services.createId(), trickId, result, at, lat, lon };
    this.repository.save({ ...session, attempts: [...session.attempts, attempt] });
  }

  undoAttempt(): WatchAttempt | undefined {
    const session = this.getSession();
    this.repository.save({ ...session, attempts: session.attempts.slice(0, -1) });
    return session.attempts.at(-1);
  }

  /** A session that was interrupted, or that outlasted the limit, ends at its last activity. */
  end(): SessionSummary {
    const session = this.getSession();
    const now = this.services.clock.getTime();
    const isLive = this.isSensing && !this.hasExpired(now);
    const endedAt = clampTime(session, Math.max(this.getLastActivityTime(), isLive ? now : 0));
    const stats = this.getLiveValues(now);

    this.repository.save({ ...session, endedAt, isRecording: false });
    this.track = null;
    this.stopSensors();
    return {
      ...stats,
      durationMs: endedAt - session.startedAt,
      attemptCount: session.attempts.length,
      landCount: session.attempts.filter(({ result }) => result === "landed").length,
    };
  }

  hasExpired(now: number): boolean {
    return now - this.getSession().startedAt >= MAX_SESSION_DURATION_MS;
  }

  private getSession(): StoredSession {
    const session = this.repository.findRecording();
    if (!session) throw new Error("No session is recording.");
    return session;
  }

  private updateTrack(update: (track: TrackRecording) => void): void {
    if (!this.track || !this.isSensing) return;
    try {
      if (this.track.isFull() || this.hasExpired(this.services.clock.getTime())) this.end();
      else update(this.track);
    } catch (error) {
      this.services.reportError(error);
    }
  }
}
