import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import {
  Divider,
  ListRow,
  Panel,
  QueryPlaceholder,
  SectionHeader,
  Text,
} from "../../../components";
import { ConnectionBanner } from "../ConnectionBanner";
import { type Crew, getCrewKey } from "../crewList";
import { InvitePanel } from "../invite/InvitePanel";
import { PushBanner } from "../push/PushBanner";
import { MemberRow } from "./MemberRow";
import { MuteRow } from "./MuteRow";
import { useMemberActions } from "./useMemberActions";

export function MembersTab({ crew, onExit }: { crew: Crew; onExit: () => void }): ReactElement {
  const { t } = useTranslation("crews");
  const { api, userId } = useAccount();
  const query = useQuery({
    queryKey: getCrewKey(crew.id, "members"),
    queryFn: async () => {
      const params = { path: { crewId: crew.id } };
      return (await callApi(api.GET("/crews/{crewId}/members", { params }))).members;
    },
  });
  const actions = useMemberActions(crew, query.data ?? [], onExit);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const isOwner = crew.ownerId === userId;
  const owner = query.data.find((member) => member.userId === crew.ownerId);
  const header = (
    <View className="gap-3 pb-2">
      {crew.inviteCode !== null && <InvitePanel crewName={crew.name} code={crew.inviteCode} />}
      <MuteRow crew={crew} />
      {!crew.isMuted && <PushBanner isRefusalShown />}
      <SectionHeader
        title={t("members.title")}
        detail={t("members.capacity", { count: query.data.length })}
      />
    </View>
  );
  const footer = (
    <View className="gap-3 pb-4 pt-1">
      {!isOwner && owner && (
        <Text variant="caption" tone="muted" className="text-center">
          {t("invite.askOwner", { name: owner.displayName })}
        </Text>
      )}
      <Panel padding="rows">
        <ListRow
          isDestructive
          icon={LogOut}
          title={t("members.leave.label")}
          onPress={actions.askToLeave}
        />
        {isOwner && (
          <>
            <Divider />
            <ListRow
              isDestructive
              icon={Trash}
              title={t("members.delete.label")}
              onPress={actions.askToDelete}
            />
          </>
        )}
      </Panel>
    </View>
  );

  return (
    <>
      <ConnectionBanner query={query} />
      <FlashList
        data={query.data}
        keyExtractor={(member) => member.userId}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => (
          <MemberRow member={item} ownerId={crew.ownerId} onRemove={actions.askToRemove} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {actions.confirmDialog}
    </>
  );
}
