import {
  HeartRateMerger,
  HOUR_MS,
  type LiveReading,
  type Session,
  TrackAccumulator,
  type TrackPoint,
} from "@spindrift/domain";

import type { Database } from "../../../db/database";
import { listSessionAttempts } from "../../../repositories/attempts";
import {
  appendPoints,
  findRecordingSession,
  listRecordedPoints,
} from "../../../repositories/recording";
import type { LocationFix } from "../../../services/location";

/** Stops a session that the rider forgot to end. The server accepts 48 hours. */
const MAX_DURATION_MS = 24 * HOUR_MS;

/** One running session: its live statistics, and the points that are not stored yet. */
export class Recording {
  /** The time of the latest point or attempt. */
  lastActivityAt: number;
  private readonly accumulator = new TrackAccumulator();
  private readonly merger = new HeartRateMerger();
  private unsavedPoints: TrackPoint[] = [];
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(
    readonly database: Database,
    readonly session: Session,
  ) {
    this.lastActivityAt = session.startedAt;
  }

  /** Rebuilds the session that `database` holds as running, if there is one. */
  static async load(database: Database): Promise<Recording | null> {
    const session = await findRecordingSession(database);
    if (!session) return null;
    const recording = new Recording(database, session);
    for (const point of await listRecordedPoints(database, session.id)) recording.countPoint(point);
    const attempts = await listSessionAttempts(database, session.id);
    recording.lastActivityAt = Math.max(recording.lastActivityAt, attempts.at(-1)?.at ?? 0);
    return recording;
  }

  addFixes(fixes: readonly LocationFix[]): void {
    for (const fix of fixes) this.addPoint(this.merger.addFix(fix));
  }

  addHeartRate(t: number, bpm: number): void {
    const point = this.merger.addReading(t, bpm);
    if (point) this.addPoint(point);
  }

  /** Stores the added points. After a rejection they are kept for the next call. */
  savePoints(): Promise<void> {
    const save = this.lastSave.then(async () => {
      const points = [...this.unsavedPoints];
      if (points.length === 0) return;
      await appendPoints(this.database, this.session.id, points);
      this.unsavedPoints = this.unsavedPoints.slice(points.length);
    });
    this.lastSave = save.catch(() => undefined);
    return save;
  }

  /** An expired session takes no more points. */
  isExpired(now: number): boolean {
    return now > this.session.startedAt + MAX_DURATION_MS;
  }

  /** Keeps `time` inside the session, also when the phone's clock has been changed. */
  clampTime(time: number): number {
    const { startedAt } = this.session;
    return Math.min(Math.max(time, startedAt), startedAt + MAX_DURATION_MS);
  }

  getLiveReading(now: number): LiveReading & { distanceM: number } {
    return {
      ...this.accumulator.getLiveReading(now),
      distanceM: this.accumulator.getStats().distanceM,
    };
  }

  private addPoint(point: TrackPoint): void {
    // The receiver's first fix may be a cached one from before the start.
    if (point.t !== this.clampTime(point.t)) return;
    this.unsavedPoints.push(point);
    this.countPoint(point);
  }

  private countPoint(point: TrackPoint): void {
    this.accumulator.addPoint(point);
    this.lastActivityAt = Math.max(this.lastActivityAt, point.t);
  }
}
