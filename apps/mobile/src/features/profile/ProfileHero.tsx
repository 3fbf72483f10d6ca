import { useNavigation } from "@react-navigation/native";
import { type BagEntry, computeLevel, formatPoints, type Sport } from "@spindrift/domain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Hero, IconButton, Stat, Text } from "../../components";

export type ProfileCard = Pick<BagEntry, "trickId" | "state">;

type ProfileHeroProps = {
  displayName: string;
  sports: readonly Sport[];
  isMember: boolean;
  points: number;
  cards: readonly ProfileCard[];
  avatar: ReactNode;
  /** The button in the top right corner. */
  action: ReactNode;
};

export const HERO_AVATAR_SIZE = 104;

export function ProfileHero({
  displayName,
  sports,
  isMember,
  points,
  cards,
  avatar,
  action,
}: ProfileHeroProps): ReactElement {
  const { t } = useTranslation(["profile", "shared"]);
  const navigation = useNavigation();
  const goldCount = cards.filter(({ state }) => state === "mastered").length;
  return (
    <Hero className="gap-3">
      <View className="flex-row items-start justify-between">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t("shared:action.back")}
          onPress={navigation.goBack}
        />
        <View className="mt-2 rounded-full border-[3px] border-accent p-[3px]">{avatar}</View>
        {action}
      </View>
      <View className="gap-2">
        <Text variant="title" role="heading" className="text-center">
          {displayName}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {isMember && <Badge kind="member" icon={Sparkles} />}
          {sports.map((sport) => (
            <Badge key={sport} kind="neutral" label={t(`shared:sport.${sport}`)} />
          ))}
        </View>
      </View>
      <View className="mt-1 flex-row justify-around rounded-panel bg-ink/40 py-3">
        <Stat label={t("stats.level")} value={computeLevel(points)} className="items-center" />
        <Stat label={t("stats.cards")} value={cards.length} className="items-center" />
        <Stat label={t("stats.gold")} value={goldCount} tone="gold" className="items-center" />
        <Stat label={t("stats.points")} value={formatPoints(points)} className="items-center" />
      </View>
    </Hero>
  );
}
