import { FlashList } from "@shopify/flash-list";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, Screen, SectionHeader, TrickCard } from "../../../components";
import { useBag } from "../../../hooks/riderData";
import type { RootScreenProps } from "../../../navigation/params";
import { TrickPickerDialog } from "../search/TrickPickerDialog";
import { useTrickStates } from "../useTrickStates";
import { GoalStep } from "./GoalStep";
import { GoalSummary } from "./GoalSummary";
import { useGoalActions } from "./useGoalActions";
import { useGoalPath } from "./useGoalPath";

export function GoalPathScreen({ navigation, route }: RootScreenProps<"GoalPath">): ReactElement {
  const { t } = useTranslation("tricks");
  const { sport } = route.params;
  const bag = useBag();
  const getState = useTrickStates();
  const { goal, steps, fraction } = useGoalPath(sport);
  const { pinGoal, unpinGoal } = useGoalActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const activeGoal = steps.length > 0 ? goal : undefined;

  function showOnPath(): void {
    navigation.popTo("Tabs", { screen: "Tricks", params: { sport, focusTrickId: steps[0]?.id } });
  }

  return (
    <Screen
      title={t("goal.title")}
      onBack={navigation.goBack}
      layout={activeGoal ? "fixed" : "scroll"}
      footer={
        activeGoal && (
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              label={t("goal.unpin")}
              onPress={() => unpinGoal(activeGoal)}
              className="flex-1"
            />
            <Button label={t("goal.change")} onPress={openPicker} className="flex-1" />
          </View>
        )
      }
    >
      {activeGoal ? (
        <FlashList
          key={activeGoal.id}
          data={steps}
          keyExtractor={(trick) => trick.id}
          contentContainerStyle={{ paddingBottom: 16 }}
          ListHeaderComponent={
            <View className="gap-4 pb-2">
              <GoalSummary goal={activeGoal} steps={steps} fraction={fraction} />
              <SectionHeader
                title={t("goal.steps")}
                action={{ label: t("goal.showOnPath"), onPress: showOnPath }}
              />
            </View>
          }
          renderItem={({ item: trick, index }) => (
            <GoalStep
              trick={trick}
              state={getState(trick)}
              index={index}
              isGoal={trick === activeGoal}
              onPress={() => navigation.navigate("TrickDetail", { trickId: trick.id })}
            />
          )}
        />
      ) : (
        <EmptyState
          artwork={
            goal && <TrickCard trick={goal} state={getState(goal)} width={160} hasMovingSheen />
          }
          title={t(goal ? "goal.landedTitle" : "goal.emptyTitle")}
          message={goal ? t("goal.landedMessage", { name: goal.name }) : t("goal.emptyMessage")}
          action={{ label: t(goal ? "goal.pinNext" : "goal.pin"), icon: Flag, onPress: openPicker }}
        />
      )}
      <TrickPickerDialog
        isOpen={isPickerOpen}
        title={t("goal.pickerTitle")}
        sport={sport}
        excludedIds={[...bag.keys()]}
        onPick={pinGoal}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
