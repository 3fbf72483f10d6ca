import { FlashList } from "@shopify/flash-list";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  Panel,
  QueryPlaceholder,
  Screen,
  Text,
} from "../../components";
import type { RootScreenProps } from "../../navigation/params";
import { useBlockedRiders } from "./useBlockedRiders";
import { useBlockRider } from "./useBlockRider";

export function BlockedRidersScreen({
  navigation,
}: RootScreenProps<"BlockedRiders">): ReactElement {
  const { t } = useTranslation("moderation");
  const riders = useBlockedRiders();
  const { toggleBlock, blockDialog } = useBlockRider();
  return (
    <Screen title={t("list.title")} onBack={navigation.goBack} layout="fixed">
      {!riders.data && <QueryPlaceholder query={riders} />}
      {riders.data?.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
        />
      )}
      {!!riders.data?.length && (
        <FlashList
          data={riders.data}
          keyExtractor={(rider) => rider.userId}
          ListHeaderComponent={
            <Text tone="muted" className="pb-3">
              {t("list.intro")}
            </Text>
          }
          renderItem={({ item: rider }) => (
            <Panel padding="rows" className="mb-2">
              <ListRow
                title={rider.displayName}
                leading={<Avatar name={rider.displayName} url={rider.avatarUrl} />}
                actions={
                  <Button
                    variant="outline"
                    size="small"
                    label={t("unblock.confirm")}
                    accessibilityLabel={t("unblock.label", { name: rider.displayName })}
                    onPress={() => toggleBlock(rider)}
                  />
                }
              />
            </Panel>
          )}
        />
      )}
      {blockDialog}
    </Screen>
  );
}
