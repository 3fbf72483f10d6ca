import {
  HeartRateMerger,
  MAX_POINT_COUNT,
  MINUTE_MS,
  TrackAccumulator,
  type TrackPoint,
} from "@spindrift/domain";

import type { LocationFix } from "../services/services";
import type { SessionRepository, StoredSession } from "./SessionRepository";

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** The track of the recording session. It starts from the points that are already stored. */
export class TrackRecording {
  readonly accumulator = new TrackAccumulator();
  private readonly heartRateMerger = new HeartRateMerger();
  private readonly appendPoint: (point: TrackPoint) => void;
  private readonly startedAt: number;
  private pointCount = 0;
  private lastFixAt: number;
  lastPointAt: number;

  constructor(repository: SessionRepository, session: StoredSession) {
    this.startedAt = session.startedAt;
    this.lastFixAt = session.startedAt - 1;
    this.lastPointAt = session.startedAt;
    this.appendPoint = repository.openTrackWriter(session.id);
    for (const point of repository.readTrack(session.id)) this.countPoint(point);
  }

  isFull(): boolean {
    return this.pointCount >= MAX_POINT_COUNT;
  }

  /** Drops a repeated fix, a cached one that predates the session, and one from the future. */
  addFix(now: number, fix: LocationFix): void {
    if (fix.t <= this.lastFixAt || fix.t > now + MAX_CLOCK_SKEW_MS) return;
    this.addPoint(this.heartRateMerger.addFix(fix));
  }

  addHeartRate(now: number, bpm: number): void {
    const point = this.heartRateMerger.addReading(now, bpm);
    if (point) this.addPoint(point);
  }

  private addPoint(point: TrackPoint): void {
    // A point predates the session when the watch's clock has been set back.
    if (this.isFull() || point.t < this.startedAt) return;
    this.countPoint(point);
    this.appendPoint(point);
  }

  private countPoint(point: TrackPoint): void {
    this.accumulator.addPoint(point);
    this.pointCount += 1;
    this.lastPointAt = Math.max(this.lastPointAt, point.t);
    if (point.lat !== null) this.lastFixAt = point.t;
  }
}
