import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  SegmentedControl,
} from "../../components";
import type { RootScreenProps } from "../../navigation/params";
import { ChatTab } from "./chat/ChatTab";
import { Composer } from "./chat/Composer";
import { useIsKeyboardOpen } from "./chat/useIsKeyboardOpen";
import { useCrews } from "./crewList";
import { useShareInvite } from "./invite/useShareInvite";
import { LeaderboardTab } from "./leaderboard/LeaderboardTab";
import { MembersTab } from "./members/MembersTab";

const TABS = ["chat", "leaderboard", "members"] as const;

export function CrewScreen({ navigation, route }: RootScreenProps<"Crew">): ReactElement {
  const { t } = useTranslation("crews");
  const { crewId, tab = "chat" } = route.params;
  const crews = useCrews();
  const shareInvite = useShareInvite();
  // Above a small phone's keyboard, the tabs and a banner would leave no room for messages.
  const isTyping = useIsKeyboardOpen() && tab === "chat";
  const crew = crews.data?.find(({ id }) => id === crewId);
  const showCrews = (): void => navigation.popTo("Tabs", { screen: "Crews" });

  if (!crew) {
    const isGone = crews.isSuccess && !crews.isFetching;
    return (
      <Screen title={t("title")} onBack={navigation.goBack}>
        {isGone ? (
          <EmptyState
            icon={Users}
            title={t("gone.title")}
            message={t("gone.message")}
            action={{ label: t("gone.action"), onPress: showCrews }}
          />
        ) : (
          <QueryPlaceholder query={crews} />
        )}
      </Screen>
    );
  }

  const { name, inviteCode } = crew;
  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      layout="fixed"
      actions={
        inviteCode !== null && (
          <IconButton
            icon={UserPlus}
            label={t("invite.label")}
            onPress={() => shareInvite(name, inviteCode)}
          />
        )
      }
      footer={tab === "chat" && <Composer crewId={crewId} />}
    >
      {!isTyping && (
        <SegmentedControl
          isDense
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      )}
      {tab === "chat" && <ChatTab crew={crew} isTyping={isTyping} />}
      {tab === "leaderboard" && <LeaderboardTab crewId={crewId} />}
      {tab === "members" && <MembersTab crew={crew} onExit={showCrews} />}
    </Screen>
  );
}
