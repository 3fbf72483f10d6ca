import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Hero, IconButton, Text } from "../../../components";
import { copyText } from "../copyText";
import { useShareInvite } from "./useShareInvite";

export function InvitePanel({ crewName, code }: { crewName: string; code: string }): ReactElement {
  const { t } = useTranslation("crews");
  const shareInvite = useShareInvite();
  return (
    <Hero shape="panel" className="gap-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="overline" tone="muted">
            {t("invite.code")}
          </Text>
          <Text variant="numberMedium" className="tracking-[6px]" testID="invite-code">
            {code}
          </Text>
        </View>
        <IconButton
          icon={Copy}
          variant="overlay"
          label={t("invite.copy")}
          onPress={() => copyText(code)}
        />
      </View>
      <Button
        variant="accent"
        icon={Share}
        label={t("invite.share")}
        onPress={() => shareInvite(crewName, code)}
      />
    </Hero>
  );
}
