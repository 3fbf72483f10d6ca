import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type StepperProps = {
  /** Names the value for screen readers: "Increase <label>". */
  label: string;
  value: number;
  /** Shown in place of `value`, such as "1:30 h". */
  valueText?: string;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
};

export function Stepper({
  label,
  value,
  valueText,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        label={t("action.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant={valueText ? "numberSmall" : "number"}
        aria-label={`${label} ${valueText ?? value}`}
        aria-live="polite"
        className={`text-center ${valueText ? "min-w-16" : "min-w-9"}`}
      >
        {valueText ?? value}
      </Text>
      <IconButton
        icon={Plus}
        label={t("action.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
