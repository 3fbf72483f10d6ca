import type { AttemptResult } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";

const BUTTONS = [
  { result: "bailed", Icon: X, colorClass: "bg-bailed" },
  { result: "landed", Icon: Check, colorClass: "bg-landed" },
] as const;

type ResultButtonsProps = {
  trickName: string;
  isCompact: boolean;
  onPress: (result: AttemptResult) => void;
};

export function ResultButtons({ trickName, isCompact, onPress }: ResultButtonsProps): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  return (
    <View className="flex-1 flex-row gap-3">
      {BUTTONS.map(({ result, Icon, colorClass }) => (
        <Pressable
          key={result}
          role="button"
          aria-label={t("live.logAttempt", { result: t(`shared:result.${result}`), trickName })}
          onPress={() => onPress(result)}
          className={`flex-1 items-center justify-center gap-1 rounded-[28px] active:opacity-70 ${colorClass}`}
        >
          <Icon size={42} color={FIXED_COLORS.ink} />
          <Text variant={isCompact ? "titleSmall" : "title"} tone="ink">
            {t(`shared:result.${result}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
