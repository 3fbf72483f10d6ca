import Bell from "lucide-react-native/icons/bell";
import Eye from "lucide-react-native/icons/eye";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../components";
import { useProfile } from "../../hooks/riderData";
import { useLocalWrite } from "../../hooks/useLocalWrite";
import { updateProfile } from "../../repositories/profile";
import { PushBanner } from "../crews";
import { SettingsGroup } from "./SettingsGroup";

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation("settings");
  const { notifyCrewMessages, showMessagePreviews } = useProfile();
  const update = useLocalWrite(updateProfile);
  return (
    <>
      <SettingsGroup title={t("group.notifications")}>
        <SwitchRow
          icon={Bell}
          title={t("notifications.crewMessages")}
          subtitle={t("notifications.crewMessagesHint")}
          value={notifyCrewMessages}
          onChange={(value) => update.mutate({ notifyCrewMessages: value })}
        />
        <SwitchRow
          icon={Eye}
          title={t("notifications.previews")}
          subtitle={t("notifications.previewsHint")}
          value={showMessagePreviews}
          isDisabled={!notifyCrewMessages}
          onChange={(value) => update.mutate({ showMessagePreviews: value })}
        />
      </SettingsGroup>
      <PushBanner isRefusalShown />
    </>
  );
}
