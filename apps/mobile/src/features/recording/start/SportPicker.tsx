import { getSportTricks } from "@spindrift/catalog";
import type { Sport } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CARD_ASPECT_RATIO, CardArt, Hero, Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";

type SportCardProps = { sport: Sport; isSelected: boolean; onPress: () => void };

function SportCard({ sport, isSelected, onPress }: SportCardProps): ReactElement {
  const { t } = useTranslation();
  const coverTrick = getSportTricks(sport).find(
    ({ band, motion }) => band === "am" && motion.kind === "air",
  );
  return (
    <Pressable
      role="radio"
      aria-label={t(`sport.${sport}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-[104px] flex-1 gap-1.5 active:opacity-80"
    >
      <View
        className={`overflow-hidden rounded-[14px] border-[3px] ${isSelected ? "border-accent" : "border-transparent opacity-60"}`}
        style={{ aspectRatio: 1 / CARD_ASPECT_RATIO }}
      >
        <View className="absolute inset-0 overflow-hidden rounded-[11px]">
          {coverTrick && <CardArt trick={coverTrick} />}
        </View>
        {isSelected && (
          <View className="absolute bottom-1.5 right-1.5 h-6 w-6 items-center justify-center rounded-full bg-accent">
            <Check size={16} strokeWidth={3} color={FIXED_COLORS.ink} />
          </View>
        )}
      </View>
      <Text variant={isSelected ? "bodyStrong" : "body"} numberOfLines={1} className="text-center">
        {t(`sport.${sport}`)}
      </Text>
    </Pressable>
  );
}

type SportPickerProps = {
  sports: readonly Sport[];
  value: Sport;
  onChange: (sport: Sport) => void;
};

export function SportPicker({ sports, value, onChange }: SportPickerProps): ReactElement {
  const { t } = useTranslation("recording");
  return (
    <Hero shape="panel" className="gap-3">
      <Text variant="heading" role="heading" className="text-center">
        {t(sports.length > 1 ? "start.sport" : "start.onlySport")}
      </Text>
      <View
        role="radiogroup"
        aria-label={t("start.sport")}
        className="flex-row justify-center gap-1.5"
      >
        {sports.map((sport) => (
          <SportCard
            key={sport}
            sport={sport}
            isSelected={sport === value}
            onPress={() => onChange(sport)}
          />
        ))}
      </View>
    </Hero>
  );
}
