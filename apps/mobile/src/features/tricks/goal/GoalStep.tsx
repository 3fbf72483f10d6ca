import { getSet } from "@spindrift/catalog";
import type { Trick, TrickState } from "@spindrift/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text, TrickRow } from "../../../components";
import { useThemeColors } from "../../../theme";

type GoalStepProps = {
  trick: Trick;
  state: TrickState;
  index: number;
  isGoal: boolean;
  onPress: () => void;
};

export function GoalStep({ trick, state, index, isGoal, onPress }: GoalStepProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isAvailable = state === "available";
  const status = isAvailable ? t("trickState.available") : t(`band.${trick.band}`);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={`w-0.5 flex-1 ${index > 0 ? "bg-border" : ""}`} />
        <View
          className={`h-8 w-8 items-center justify-center rounded-full ${isAvailable ? "bg-accent" : "border border-border bg-surface"}`}
        >
          {isGoal ? (
            <Flag size={15} color={isAvailable ? colors.ink : colors.text} />
          ) : (
            <Text
              variant="captionStrong"
              tone={isAvailable ? "ink" : "muted"}
              maxFontSizeMultiplier={1.3}
            >
              {index + 1}
            </Text>
          )}
        </View>
        <View className={`w-0.5 flex-1 ${isGoal ? "" : "bg-border"}`} />
      </View>
      <View className="flex-1">
        <TrickRow
          trick={trick}
          state={state}
          subtitle={`${status} · ${getSet(trick.setId).name}`}
          trailing={<ChevronRight size={20} color={colors.textMuted} />}
          onPress={onPress}
        />
      </View>
    </View>
  );
}
