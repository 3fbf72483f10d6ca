import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useThemeColors } from "../theme";
import { ListRow } from "./ListRow";

type CheckboxProps = {
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: "checkbox" | "radio";
};

/** A full-width row, all of which is the touch target. */
export function Checkbox({
  label,
  subtitle,
  leading,
  isChecked,
  onChange,
  role = "checkbox",
}: CheckboxProps): ReactElement {
  const colors = useThemeColors();
  const indicator = (
    <View
      className={`h-7 w-7 items-center justify-center border-2 ${role === "radio" ? "rounded-full" : "rounded-lg"} ${isChecked ? "border-primary bg-primary" : "border-border-strong"}`}
    >
      {isChecked && <Check size={18} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="active:opacity-60"
    >
      <ListRow title={label} subtitle={subtitle} leading={leading} trailing={indicator} />
    </Pressable>
  );
}
