import { getTrickState, type PlanItem } from "@spindrift/domain";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Sortable from "react-native-sortables";

import { IconButton, Panel, Text, TrickCard } from "../../components";
import { useBag } from "../../hooks/riderData";
import { useThemeColors } from "../../theme";
import { PlanReasonLine } from "./PlanReasonLine";

type PlanTrickRowProps = {
  item: PlanItem;
  /** From 1. */
  position: number;
  trickCount: number;
  onMove: (offset: -1 | 1) => void;
  onOpen: () => void;
  onRemove: () => void;
};

export function PlanTrickRow(props: PlanTrickRowProps): ReactElement {
  const { item, position, trickCount, onMove, onOpen, onRemove } = props;
  const { t } = useTranslation(["planner", "shared"]);
  const colors = useThemeColors();
  const bag = useBag();
  const { trick } = item;

  const moveActions = [
    ...(position > 1 ? [{ name: "moveUp", label: t("moveUp") }] : []),
    ...(position < trickCount ? [{ name: "moveDown", label: t("moveDown") }] : []),
  ];
  return (
    <Panel padding="none" className="flex-row items-center">
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t("reorder", { name: trick.name, position, total: trickCount })}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
          }
          className="h-16 w-11 items-center justify-center"
        >
          <GripVertical size={20} color={colors.textMuted} />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        onPress={() => onOpen()}
        className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <TrickCard trick={trick} state={getTrickState(trick, bag)} width={46} />
        <View className="flex-1">
          <Text variant="overline" tone="muted">
            {t(`shared:band.${trick.band}`)}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {trick.name}
          </Text>
          <PlanReasonLine {...item} />
        </View>
      </Pressable>
      <IconButton
        icon={X}
        variant="plain"
        label={t("remove", { name: trick.name })}
        onPress={onRemove}
      />
    </Panel>
  );
}
