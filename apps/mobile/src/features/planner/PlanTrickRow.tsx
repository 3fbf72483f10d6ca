import {
  formatHeight,
  getTrickState,
  joinMeasurement,
  type PlanItem,
  type Trick,
} from "@spindrift/domain";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { IconButton, Panel, TrickRow } from "../../components";
import { useBag, useProfile } from "../../hooks/riderData";
import { useThemeColors } from "../../theme";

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
  const { units } = useProfile();
  const bag = useBag();
  const { trick, reason } = item;

  function describeLimits({ minWindKt = 0, maxWindKt, minWaveM }: Trick): string {
    const limits = [
      maxWindKt && t("limit.windRange", { min: minWindKt, max: maxWindKt }),
      !maxWindKt && minWindKt && t("limit.minWind", { min: minWindKt }),
      minWaveM && t("limit.minWave", { height: joinMeasurement(formatHeight(minWaveM, units)) }),
    ];
    return limits.filter(Boolean).join(", ");
  }

  const reasonText = t(`reason.${reason}`, { limits: describeLimits(trick) });
  const moveActions = [
    ...(position > 1 ? [{ name: "moveUp", label: t("moveUp") }] : []),
    ...(position < trickCount ? [{ name: "moveDown", label: t("moveDown") }] : []),
  ];
  return (
    <Panel padding="none" className="flex-row items-center pr-1">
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
      <View className="flex-1">
        <TrickRow
          trick={trick}
          state={getTrickState(trick, bag)}
          subtitle={`${t(`shared:band.${trick.band}`)} · ${reasonText}`}
          onPress={onOpen}
          actions={
            <IconButton
              icon={X}
              variant="plain"
              label={t("remove", { name: trick.name })}
              onPress={onRemove}
            />
          }
        />
      </View>
    </Panel>
  );
}
