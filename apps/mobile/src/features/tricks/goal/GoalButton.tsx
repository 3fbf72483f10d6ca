import type { Trick } from "@spindrift/domain";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";

type GoalButtonProps = { goal: Trick | undefined; stepCount: number; onPress: () => void };

/** Floats at the bottom right of its parent. */
export function GoalButton({ goal, stepCount, onPress }: GoalButtonProps): ReactElement {
  const { t } = useTranslation("tricks");
  const summaryKey = stepCount > 0 ? "goal.summary" : "goal.summaryLanded";
  return (
    <View className="absolute bottom-3 right-4 max-w-[90%]">
      <Button
        size="small"
        icon={Flag}
        label={goal ? t(summaryKey, { name: goal.name, count: stepCount }) : t("goal.pin")}
        onPress={onPress}
      />
    </View>
  );
}
