import type { Trick } from "@spindrift/domain";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Panel, Text } from "../../../components";
import { useThemeColors } from "../../../theme";

type GoalButtonProps = { goal: Trick | undefined; stepCount: number; onPress: () => void };

export function GoalButton({ goal, stepCount, onPress }: GoalButtonProps): ReactElement {
  const { t } = useTranslation("tricks");
  const colors = useThemeColors();
  const status = stepCount > 0 ? t("goal.toGo", { count: stepCount }) : t("goal.landed");
  return (
    <Panel
      padding="none"
      onPress={onPress}
      accessibilityLabel={goal ? t("goal.summary", { name: goal.name, status }) : t("goal.pin")}
      className="min-w-[76px] items-center justify-center gap-1 px-2"
    >
      <Flag size={22} color={colors.link} fill={goal ? colors.link : "none"} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {goal ? status : t("goal.pin")}
      </Text>
    </Panel>
  );
}
