import { useTranslation } from "react-i18next";

import { showToast } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { getInvitePath } from "./inviteCode";

export function useShareInvite(): (crewName: string, code: string) => void {
  const { t } = useTranslation("crews");
  const { links, sharing } = useServices();
  return (name, code) => {
    sharing
      .shareText(t("invite.text", { name, code, url: links.createUrl(getInvitePath(code)) }))
      .catch(() => showToast(t("invite.failed"), { kind: "error" }));
  };
}
