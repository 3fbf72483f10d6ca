import type { Sport } from "@spindrift/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../../../components";

type SportPickerProps = {
  sports: readonly Sport[];
  value: Sport;
  onChange: (sport: Sport) => void;
};

/** A segmented control for a hero in any sport's colours. */
export function SportPicker({ sports, value, onChange }: SportPickerProps): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  return (
    <View
      role="radiogroup"
      aria-label={t("start.sport")}
      className="flex-row rounded-full bg-black/25 p-1"
    >
      {sports.map((sport) => (
        <Pressable
          key={sport}
          role="radio"
          aria-label={t(`shared:sport.${sport}`)}
          aria-checked={sport === value}
          onPress={() => onChange(sport)}
          className={`min-h-11 flex-1 items-center justify-center rounded-full active:opacity-70 ${sport === value ? "bg-white" : "bg-transparent"}`}
        >
          <Text variant="bodyStrong" tone={sport === value ? "ink" : "white"} numberOfLines={1}>
            {t(`shared:sport.${sport}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
