import { useNavigation } from "@react-navigation/native";
import { findTrick } from "@spindrift/catalog";
import { findGoalPath, type Trick } from "@spindrift/domain";
import Flag from "lucide-react-native/icons/flag";
import PinOff from "lucide-react-native/icons/pin-off";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, ListRow, Panel } from "../../../components";
import { useBag, useGoals, useProfile } from "../../../hooks/riderData";
import { useThemeColors } from "../../../theme";
import { useGoalActions } from "../goal/useGoalActions";

/** Renders nothing for a landed trick, or for a sport that the rider does not ride. */
export function GoalPanel({ trick }: { trick: Trick }): ReactElement | null {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  const navigation = useNavigation();
  const bag = useBag();
  const { sports } = useProfile();
  const { sport } = trick;
  const goalTrickId = useGoals().find((goal) => goal.sport === sport)?.trickId;
  const { pinGoal, unpinGoal } = useGoalActions();
  if (bag.has(trick.id) || !sports.includes(sport)) return null;

  const stepsText = t("goal.remaining", { count: findGoalPath(trick, bag, findTrick).length });
  if (goalTrickId === trick.id) {
    return (
      <Panel padding="rows">
        <ListRow
          icon={Flag}
          title={t("detail.yourGoal")}
          subtitle={stepsText}
          onPress={() => navigation.navigate("GoalPath", { sport })}
          actions={
            <IconButton
              icon={PinOff}
              label={t("detail.unpinGoal")}
              onPress={() => unpinGoal(trick)}
            />
          }
        />
      </Panel>
    );
  }

  const currentGoal = goalTrickId ? findTrick(goalTrickId) : undefined;
  return (
    <Panel padding="rows">
      <ListRow
        icon={Flag}
        title={t("detail.pinGoal")}
        subtitle={
          currentGoal
            ? `${stepsText} · ${t("detail.replacesGoal", { name: currentGoal.name })}`
            : stepsText
        }
        trailing={<Plus size={20} color={colors.link} />}
        onPress={() => pinGoal(trick)}
      />
    </Panel>
  );
}
