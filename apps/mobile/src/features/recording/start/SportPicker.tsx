import { getSportTricks } from "@spindrift/catalog";
import type { Sport } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CardArt, Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";

type SportPickerProps = { sports: readonly Sport[]; value: Sport; onChange: (sport: Sport) => void };

export function SportPicker({ sports, value, onChange }: SportPickerProps): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  return (
    <View role="radiogroup" aria-label={t("start.sport")} className="flex-row flex-wrap gap-2">
      {sports.map((sport) => {
        const isSelected = sport === value;
        const coverTrick = getSportTricks(sport).find(({ motion }) => motion.kind === "air");
        return (
          <Pressable
            key={sport}
            role="radio"
            aria-label={t(`shared:sport.${sport}`)}
            aria-checked={isSelected}
            onPress={() => onChange(sport)}
            className={`grow basis-[40%] rounded-[24px] border-[3px] p-0.5 active:opacity-80 ${isSelected ? "border-primary" : "border-transparent"}`}
          >
            <View className="overflow-hidden rounded-[19px]">
              <View className="h-[132px]">{coverTrick && <CardArt trick={coverTrick} />}</View>
              <View className="flex-row items-center justify-between bg-ink px-3 py-2">
                <Text variant="titleSmall" tone="white">
                  {t(`shared:sport.${sport}`)}
                </Text>
                <View
                  className={`h-6 w-6 items-center justify-center rounded-full ${isSelected ? "bg-accent" : "border-2 border-white/50"}`}
                >
                  {isSelected && <Check size={16} strokeWidth={3} color={FIXED_COLORS.ink} />}
                </View>
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
