import Flag from "lucide-react-native/icons/flag";
import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type IconComponent, ListRow, Panel, Text } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import type { Aggregate } from "../../../sync/operation";
import { retryAggregate } from "../../../sync/outbox";
import { describeRefusal, type OutboxItem } from "./syncItems";

const ICONS: Record<Aggregate["kind"], IconComponent> = {
  profile: User,
  mark: Layers,
  goal: Flag,
  spot: MapPin,
  plan: ListChecks,
  session: Route,
};

type OutboxItemPanelProps = { item: OutboxItem; onDiscard: () => void };

export function OutboxItemPanel({ item, onDiscard }: OutboxItemPanelProps): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const retry = useLocalWrite(retryAggregate);
  const { title, aggregate, errorCode } = item;
  return (
    <Panel padding="rows">
      <ListRow
        icon={ICONS[aggregate.kind]}
        title={title}
        subtitle={t(`sync.item.${item.operationType}`)}
      />
      {errorCode !== null && (
        <View className="gap-3 pb-3">
          <Text variant="label" tone="danger">
            {describeRefusal(errorCode)}
          </Text>
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              size="small"
              label={t("sync.discard.action")}
              accessibilityLabel={t("sync.discard.label", { title })}
              onPress={onDiscard}
              className="flex-1"
            />
            <Button
              size="small"
              label={t("shared:action.retry")}
              accessibilityLabel={t("sync.retry", { title })}
              onPress={() => retry.mutate(aggregate)}
              className="flex-1"
            />
          </View>
        </View>
      )}
    </Panel>
  );
}
