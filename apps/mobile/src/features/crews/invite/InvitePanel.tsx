import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Seascape, Text, useIsNarrowScreen } from "../../../components";
import { copyText } from "../copyText";
import type { Crew } from "../crewList";
import { useShareInvite } from "./useShareInvite";

function InviteCode({ crewName, code }: { crewName: string; code: string }): ReactElement {
  const { t } = useTranslation("crews");
  const shareInvite = useShareInvite();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="overline" tone="muted">
            {t("invite.code")}
          </Text>
          <Text
            variant={isNarrowScreen ? "number" : "numberMedium"}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="tracking-[6px]"
            testID="invite-code"
          >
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
        size="small"
        icon={Share}
        label={t("invite.share")}
        onPress={() => shareInvite(crewName, code)}
      />
    </>
  );
}

type InvitePanelProps = { crew: Crew; ownerName: string | undefined };

/** The crew's cover, with the code for its owner, and for a member whom to ask. */
export function InvitePanel({ crew, ownerName }: InvitePanelProps): ReactElement {
  const { t } = useTranslation("crews");
  return (
    <Seascape seed={crew.id} riderCount={crew.memberCount} className="rounded-panel">
      <View className="gap-2 px-4 pb-4 pt-1">
        {crew.inviteCode === null ? (
          <Text variant="label">
            {t("invite.askOwner", { name: ownerName ?? t("invite.owner") })}
          </Text>
        ) : (
          <InviteCode crewName={crew.name} code={crew.inviteCode} />
        )}
      </View>
    </Seascape>
  );
}
