import { getSportTricks, getTrick } from "@spindrift/catalog";
import type { Sport } from "@spindrift/domain";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CardArt, Text, useIsNarrowScreen } from "../../components";
import { FIXED_COLORS, SPORT_COLORS } from "../../theme";

const ARTWORK_TRICK_IDS: Record<Sport, string> = {
  kite: "kite-back-roll",
  wing: "wing-indy-grab",
  wake: "wake-front-flip",
  surf: "surf-pig-dog",
};

type SportTileProps = { sport: Sport; isSelected: boolean; onPress: () => void };

export function SportTile({ sport, isSelected, onPress }: SportTileProps): ReactElement {
  const { t } = useTranslation(["onboarding", "shared"]);
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Pressable
      role="checkbox"
      aria-label={t(`sports.name.${sport}`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-1 rounded-3xl border-[3px] p-0.5 active:opacity-80 ${isSelected ? "border-progress" : "border-transparent"}`}
    >
      <View
        className="grow overflow-hidden rounded-[19px]"
        style={{ backgroundColor: SPORT_COLORS[sport].deep }}
      >
        <View className="aspect-[5/4] w-full overflow-hidden">
          <View className="absolute inset-x-0 -top-[4%] aspect-[5/7]">
            <CardArt trick={getTrick(ARTWORK_TRICK_IDS[sport])} />
          </View>
        </View>
        <View className="px-3 pb-2.5 pt-2">
          <Text variant="bodyStrong" tone="white" numberOfLines={1} adjustsFontSizeToFit>
            {isNarrowScreen ? t(`shared:sport.${sport}`) : t(`sports.name.${sport}`)}
          </Text>
          <Text variant="caption" tone="white" className="opacity-80">
            {t("sports.trickCount", { count: getSportTricks(sport).length })}
          </Text>
        </View>
        <View
          className={`absolute left-2 top-2 h-7 w-7 items-center justify-center rounded-full border-2 border-white ${isSelected ? "bg-accent" : "bg-ink/40"}`}
        >
          {isSelected && <Check size={16} strokeWidth={3.5} color={FIXED_COLORS.ink} />}
        </View>
      </View>
    </Pressable>
  );
}
