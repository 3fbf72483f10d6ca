import { useTranslation } from "react-i18next";

import { countUnsentData, type UnsentData } from "../../account/unsentData";
import type { LocalQuery } from "../../db/localQuery";
import { useLocalQuery } from "../../hooks/useLocalQuery";

const unsentDataQuery: LocalQuery<UnsentData> = {
  key: ["unsentData"],
  tableNames: ["outbox", "sessions", "clip_uploads", "pending_messages"],
  read: countUnsentData,
};

/** What exists only on this phone, in the rider's words. Empty when there is nothing. */
export function useUnsentSummary(): string {
  const { t } = useTranslation("settings");
  const { data } = useLocalQuery(unsentDataQuery);
  if (!data) return "";
  return [
    data.isRecording && t("unsent.isRecording"),
    data.sessionCount > 0 && t("unsent.sessionCount", { count: data.sessionCount }),
    data.clipCount > 0 && t("unsent.clipCount", { count: data.clipCount }),
    data.messageCount > 0 && t("unsent.messageCount", { count: data.messageCount }),
    data.changeCount > 0 && t("unsent.changeCount", { count: data.changeCount }),
  ]
    .filter(Boolean)
    .join(" ");
}
