import type { Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "./Chip";

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a full-width control whose labels would otherwise be truncated on a small phone. */
  isDense?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isDense,
  className = "",
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className={`flex-row gap-2 ${className}`}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          isDense={isDense}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className="shrink grow"
        />
      ))}
    </View>
  );
}

type SportTabsProps = { sports: readonly Sport[]; value: Sport; onChange: (sport: Sport) => void };

/** Renders nothing for fewer than two sports. */
export function SportTabs({ sports, value, onChange }: SportTabsProps): ReactElement | null {
  const { t } = useTranslation();
  if (sports.length < 2) return null;
  const options = sports.map((sport) => ({ value: sport, label: t(`sport.${sport}`) }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
