import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, useIsNarrowScreen } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { usePushPermission } from "./usePushPermission";

type PushBannerProps = { isRefusalShown?: boolean; className?: string };

/** Offers notifications. A refusal is mentioned only with `isRefusalShown`. */
export function PushBanner({ isRefusalShown, className }: PushBannerProps): ReactElement | null {
  const { t } = useTranslation("crews");
  const { notifyCrewMessages } = useProfile();
  const { permission, enablePush } = usePushPermission();
  const isNarrowScreen = useIsNarrowScreen();
  const isDenied = permission === "denied";
  const isShown = permission === "undetermined" || (isDenied && isRefusalShown);
  if (!notifyCrewMessages || !isShown) return null;
  // On a narrow screen the banner wraps to three lines, which cover half of the chat.
  if (isNarrowScreen && !isDenied) {
    return (
      <Button
        variant="outline"
        size="small"
        icon={Bell}
        label={t("push.enableNotifications")}
        onPress={enablePush}
        className={className}
      />
    );
  }
  return (
    <View className={className}>
      <Banner
        kind="info"
        icon={isDenied ? BellOff : Bell}
        message={t(isDenied ? "push.denied" : "push.prompt")}
        action={{ label: t(isDenied ? "push.openSettings" : "push.enable"), onPress: enablePush }}
      />
    </View>
  );
}
