import type { Reader } from "../db/database";
import { listUploads } from "../features/clips";
import { countPendingMessages } from "../features/crews";
import { findRecordingSession } from "../repositories/recording";
import { listOutboxEntries } from "../sync/outbox";

/** What exists only on this phone. */
export type UnsentData = {
  isRecording: boolean;
  sessionCount: number;
  clipCount: number;
  messageCount: number;
  /** The other aggregates with an unsent write, and the clips whose cancellation is unsent. */
  changeCount: number;
};

export async function countUnsentData(reader: Reader): Promise<UnsentData> {
  const entries = await listOutboxEntries(reader);
  const sessionCount = entries.filter(({ operation }) => operation.type === "createSession").length;
  const aggregateCount = new Set(entries.map(({ aggregateKey }) => aggregateKey)).size;
  const uploads = await listUploads(reader);
  const cancellationCount = uploads.filter(({ state }) => state === "cancelled").length;
  return {
    isRecording: (await findRecordingSession(reader)) !== null,
    sessionCount,
    clipCount: uploads.length - cancellationCount,
    messageCount: await countPendingMessages(reader),
    changeCount: aggregateCount - sessionCount + cancellationCount,
  };
}

export function hasUnsentData(unsentData: UnsentData): boolean {
  return Object.values(unsentData).some(Boolean);
}
