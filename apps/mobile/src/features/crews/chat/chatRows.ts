import { getLocalDayKey, MINUTE_MS } from "@spindrift/domain";

import type { Message } from "./history";
import type { PendingMessage } from "./pendingMessages";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export type MessageRowData = {
  kind: "message";
  id: string;
  /** Set on the first row of each local day. */
  newDayKey: string | null;
  message: Message;
  /** A group is one rider's consecutive messages within a few minutes. */
  isGroupStart: boolean;
  isGroupEnd: boolean;
};

export type ChatRow = MessageRowData | { kind: "pending"; id: string; message: PendingMessage };

/** Omits blocked riders' messages, and pending messages that the history already holds. */
export function buildChatRows(
  history: Message[],
  pendingMessages: PendingMessage[],
  timeZone: string,
): ChatRow[] {
  const rows: MessageRowData[] = [];
  let previousDayKey: string | null = null;
  for (const message of history.filter(({ status }) => status !== "blocked")) {
    const previous = rows.at(-1);
    const dayKey = getLocalDayKey(message.sentAt, timeZone);
    const newDayKey: string | null = dayKey === previousDayKey ? null : dayKey;
    const continuesGroup =
      !newDayKey &&
      previous?.message.senderId === message.senderId &&
      message.sentAt - previous.message.sentAt <= MAX_GROUP_GAP_MS;
    if (continuesGroup) previous.isGroupEnd = false;
    const grouping = { isGroupStart: !continuesGroup, isGroupEnd: true };
    rows.push({ kind: "message", id: message.id, message, newDayKey, ...grouping });
    previousDayKey = dayKey;
  }

  const storedIds = new Set(history.map(({ id }) => id));
  const pendingRows = pendingMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((message): ChatRow => ({ kind: "pending", id: message.id, message }));
  return [...rows, ...pendingRows];
}
