import type { Reader } from "../db/database";
import { countUnsentClips } from "../features/clips";
import { countPendingMessages } from "../features/crews";
import { findRecordingSession } from "../repositories/recording";
import { listOutboxEntries } from "../sync/outbox";

/** What exists only on this phone. */
export type UnsentData = {
  isRecording: boolean;
  sessionCount: number;
  clipCount: number;
  messageCount: number;
  /** The other aggregates with an unsent write. */
  changeCount: number;
};

export async function countUnsentData(reader: Reader): Promise<UnsentData> {
  const entries = await listOutboxEntries(reader);
  const sessionCount = entries.filter(({ operation }) => operation.type === "createSession").length;
  const aggregateCount = new Set(entries.map(({ aggregateKey }) => aggregateKey)).size;
  return {
    isRecording: (await findRecordingSession(reader)) !== null,
    sessionCount,
    clipCount: await countUnsentClips(reader),
    messageCount: await countPendingMessages(reader),
    changeCount: aggregateCount - sessionCount,
  };
}

export function hasUnsentData(unsentData: UnsentData): boolean {
  return Object.values(unsentData).some(Boolean);
}
