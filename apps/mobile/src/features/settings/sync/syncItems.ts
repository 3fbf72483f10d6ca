import type { ApiErrorCode } from "../../../api/apiError";
import { describeErrorCode } from "../../../api/describeError";
import type { Reader } from "../../../db/database";
import type { LocalQuery } from "../../../db/localQuery";
import { i18n } from "../../../i18n/i18n";
import { findSession } from "../../../repositories/sessions";
import { type Aggregate, getAggregate, type Operation } from "../../../sync/operation";
import { listOutboxEntries } from "../../../sync/outbox";
import { type ClipUpload, listUploads } from "../../clips";
import { listPendingMessages, type PendingMessage } from "../../crews";
import { getSessionTitle, getTrickName } from "../../sessions";

/** One aggregate of the outbox, described by its oldest entry. */
export type OutboxItem = {
  aggregate: Aggregate;
  operationType: Operation["type"];
  title: string;
  errorCode: ApiErrorCode | null;
};

/** Something that is only on this phone. A failed item waits for the rider. */
export type SyncItem = { key: string; hasFailed: boolean } & (
  | ({ kind: "outbox" } & OutboxItem)
  | { kind: "clip"; upload: ClipUpload }
  | { kind: "message"; message: PendingMessage }
);

async function readTitle(reader: Reader, operation: Operation): Promise<string> {
  switch (operation.type) {
    case "updateProfile":
      return i18n.t("settings:sync.item.profile");
    case "saveMark":
      return getTrickName(operation.mark.trickId);
    case "deleteMark":
      return getTrickName(operation.trickId);
    case "saveGoal":
      return getTrickName(operation.goal.trickId);
    case "deleteGoal":
      return i18n.t(`sport.${operation.sport}`);
    case "saveSpot":
      return operation.spot.name;
    case "deleteSpot":
      return i18n.t("settings:sync.item.spot");
    case "savePlan":
      return operation.plan.name || i18n.t("settings:sync.item.plan");
    case "deletePlan":
      return i18n.t("settings:sync.item.plan");
    default: {
      const session = await findSession(reader, getAggregate(operation).id);
      return session ? getSessionTitle(session) : i18n.t("settings:sync.item.session");
    }
  }
}

async function listOutboxItems(reader: Reader): Promise<SyncItem[]> {
  const items = new Map<string, SyncItem>();
  for (const { aggregateKey: key, operation, errorCode } of await listOutboxEntries(reader)) {
    if (items.has(key)) continue;
    items.set(key, {
      kind: "outbox",
      key,
      hasFailed: errorCode !== null,
      aggregate: getAggregate(operation),
      operationType: operation.type,
      title: await readTitle(reader, operation),
      errorCode,
    });
  }
  return [...items.values()];
}

async function listClipItems(reader: Reader): Promise<SyncItem[]> {
  return (await listUploads(reader))
    .filter(({ state }) => state !== "cancelled")
    .map((upload) => ({
      kind: "clip",
      key: upload.id,
      hasFailed: upload.state === "failed",
      upload,
    }));
}

async function listMessageItems(reader: Reader): Promise<SyncItem[]> {
  return (await listPendingMessages(reader)).map((message) => ({
    kind: "message",
    key: message.id,
    hasFailed: message.hasFailed,
    message,
  }));
}

export const syncItemsQuery: LocalQuery<SyncItem[]> = {
  key: ["syncItems"],
  tableNames: ["outbox", "sessions", "clip_uploads", "pending_messages"],
  read: async (reader) => [
    ...(await listOutboxItems(reader)),
    ...(await listClipItems(reader)),
    ...(await listMessageItems(reader)),
  ],
};

export function describeRefusal(code: ApiErrorCode | null): string {
  switch (code) {
    case "free_limit_reached":
    case "subscription_required":
    case "unknown_trick":
    case "payload_too_large":
    case "invalid_request":
      return i18n.t(`settings:sync.reason.${code}`);
    default:
      return describeErrorCode(code);
  }
}
