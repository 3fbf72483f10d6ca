import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import {
  Button,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  SkeletonList,
  useIsShortScreen,
} from "../../components";
import { useNow } from "../../hooks/useNow";
import { ConnectionBanner } from "./ConnectionBanner";
import { getActivityTime, useCrews } from "./crewList";
import { CreateCrewDialog } from "./list/CreateCrewDialog";
import { CrewArtwork } from "./list/CrewArtwork";
import { CrewRow } from "./list/CrewRow";
import { PushBanner } from "./push/PushBanner";

export function CrewsScreen(): ReactElement {
  const { t } = useTranslation("crews");
  const navigation = useNavigation();
  const query = useCrews();
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const [isCreating, setIsCreating] = useState(false);
  const crews = [...(query.data ?? [])].sort((a, b) => getActivityTime(b) - getActivityTime(a));
  const createAction = { label: t("create.title"), icon: Plus, onPress: () => setIsCreating(true) };
  const joinAction = {
    label: t("join.open"),
    icon: Ticket,
    onPress: () => navigation.navigate("JoinCrew"),
  };

  return (
    <Screen
      title={t("title")}
      layout="fixed"
      actions={crews.length > 0 && <IconButton {...createAction} />}
    >
      {query.data ? (
        <ConnectionBanner query={query} />
      ) : (
        <QueryPlaceholder query={query}>
          <SkeletonList rowCount={2} rowHeight={196} />
        </QueryPlaceholder>
      )}
      {query.data?.length === 0 && (
        <ScrollView contentContainerClassName="grow justify-center pb-4">
          <View>
            <EmptyState
              artwork={<CrewArtwork />}
              icon={isShortScreen ? Users : undefined}
              title={t("list.emptyTitle")}
              message={t("list.emptyMessage")}
              action={createAction}
            />
          </View>
          <Button {...joinAction} variant="text" className="-mt-4 self-center" />
        </ScrollView>
      )}
      {crews.length > 0 && (
        <FlashList
          data={crews}
          keyExtractor={(crew) => crew.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: crew }) => (
            <CrewRow
              crew={crew}
              now={now}
              onPress={() => navigation.navigate("Crew", { crewId: crew.id })}
            />
          )}
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={<PushBanner className="mb-3" />}
          ListFooterComponent={<Button {...joinAction} variant="outline" className="mb-4" />}
        />
      )}
      {isCreating && (
        <CreateCrewDialog
          onClose={() => setIsCreating(false)}
          onCreated={(crewId) => {
            setIsCreating(false);
            navigation.navigate("Crew", { crewId, tab: "members" });
          }}
        />
      )}
    </Screen>
  );
}
