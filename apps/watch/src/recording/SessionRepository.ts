import type { TrackPoint } from "@spindrift/domain";
import type { WatchSession } from "@spindrift/watch-protocol";

import { createPersistedStore, type PersistedStore } from "../library/persistedStore";
import type { StorageService } from "../services/services";

/** A point rewrites only its chunk, so the cost of a write does not grow with the track. */
const CHUNK_POINT_COUNT = 20;

export type StoredSession = WatchSession & {
  accountId: string;
  /** While it is true, `endedAt` equals `startedAt`. */
  isRecording: boolean;
  /** The tricks of the menu, in order. */
  shortlistIds: string[];
  selectedTrickId: string | null;
};

function getChunkKey(sessionId: string, index: number): string {
  return `track/${sessionId}/${index}`;
}

/** The sessions that only the watch holds. */
export class SessionRepository {
  readonly store: PersistedStore<StoredSession[]>;

  constructor(private readonly storage: StorageService) {
    this.store = createPersistedStore<StoredSession[]>(storage, "sessions", []);
  }

  findRecording(): StoredSession | undefined {
    return this.store.getState().find((session) => session.isRecording);
  }

  listByAccount(accountId: string | undefined): StoredSession[] {
    return this.store.getState().filter((session) => session.accountId === accountId);
  }

  /** The ended sessions that wait for the phone of `accountId`, oldest first. */
  listPending(accountId: string | undefined): StoredSession[] {
    return this.listByAccount(accountId).filter((session) => !session.isRecording);
  }

  save(session: StoredSession): void {
    const others = this.store.getState().filter(({ id }) => id !== session.id);
    this.store.save([...others, session]);
  }

  readTrack(sessionId: string): TrackPoint[] {
    return this.readChunks(sessionId).flat();
  }

  /** Returns a function that appends a point. A failed write is repeated by the next append. */
  openTrackWriter(sessionId: string): (point: TrackPoint) => void {
    let chunkIndex = this.readChunks(sessionId).length;
    let chunk: TrackPoint[] = [];
    return (point) => {
      chunk.push(point);
      this.storage.setItem(getChunkKey(sessionId, chunkIndex), JSON.stringify(chunk));
      if (chunk.length < CHUNK_POINT_COUNT) return;
      chunkIndex += 1;
      chunk = [];
    };
  }

  /** Deletes backwards, so that an interruption leaves no chunk that cannot be found. */
  delete(sessionId: string): void {
    for (let index = this.readChunks(sessionId).length - 1; index >= 0; index--) {
      this.storage.removeItem(getChunkKey(sessionId, index));
    }
    this.store.save(this.store.getState().filter(({ id }) => id !== sessionId));
  }

  private readChunks(sessionId: string): TrackPoint[][] {
    const chunks: TrackPoint[][] = [];
    for (;;) {
      const stored = this.storage.getItem(getChunkKey(sessionId, chunks.length));
      if (stored === null) return chunks;
      chunks.push(JSON.parse(stored));
    }
  }
}
