import { useTranslation } from "react-i18next";

import { type LinkState, useLinkState } from "./linkState";

type LinkPhase = LinkState["disconnectReason"] | "syncing" | "recording" | "connected";

function getLinkPhase({ client, transfer, status, disconnectReason }: LinkState): LinkPhase {
  if (!client) return disconnectReason;
  if (transfer) return "syncing";
  return status?.isRecording ? "recording" : "connected";
}

/** The link's state in a few words, such as "Watch connected". */
export function useLinkLabel(): string {
  const { t } = useTranslation("watch");
  return t(`link.${useLinkState(getLinkPhase)}`);
}
