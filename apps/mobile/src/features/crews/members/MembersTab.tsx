import { FlashList } from "@shopify/flash-list";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import { Banner, Divider, ListRow, Panel, SectionHeader, SkeletonList } from "../../../components";
import { ConnectionBanner } from "../ConnectionBanner";
import { type Crew, getCrewKey } from "../crewList";
import { InvitePanel } from "../invite/InvitePanel";
import { PushBanner } from "../push/PushBanner";
import { MemberRow } from "./MemberRow";
import { MuteRow } from "./MuteRow";
import { useMemberActions } from "./useMemberActions";

/** It lies below the invite and the mute switch, which need no member list, so its error is compact. */
function MembersPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <SkeletonList rowCount={3} rowHeight={68} />;
  return (
    <Banner
      kind="warning"
      message={describeError(query.error)}
      action={{ label: t("action.retry"), onPress: query.refetch, isBusy: query.isFetching }}
    />
  );
}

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

  const isOwner = crew.ownerId === userId;
  const owner = query.data?.find((member) => member.userId === crew.ownerId);
  const header = (
    <View className="gap-3 pb-2">
      <InvitePanel crew={crew} ownerName={owner?.displayName} />
      <MuteRow crew={crew} />
      {!crew.isMuted && <PushBanner isRefusalShown />}
      <SectionHeader
        title={t("members.title")}
        detail={t("members.capacity", { count: query.data?.length ?? crew.memberCount })}
      />
    </View>
  );
  const footer = (
    <View className="pb-4 pt-1">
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
      {query.data && <ConnectionBanner query={query} />}
      <FlashList
        data={query.data}
        keyExtractor={(member) => member.userId}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => (
          <MemberRow member={item} ownerId={crew.ownerId} onRemove={actions.askToRemove} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<MembersPlaceholder query={query} />}
        ListFooterComponent={query.data && footer}
      />
      {actions.confirmDialog}
    </>
  );
}
