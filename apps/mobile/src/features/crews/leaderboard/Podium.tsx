import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Hero, Text } from "../../../components";
import { FIXED_COLORS, type GradientColors, HERO_GRADIENT } from "../../../theme";
import { type Entry, useEntryActions } from "./useEntryActions";

export const PODIUM_SIZE = 3;

/** The indexes of the entries, from left to right. */
const STEP_ORDER = [1, 0, 2];
const STEP_HEIGHTS = [116, 96, 80];
const STEP_CLASSES = "w-full items-center rounded-t-2xl bg-white/15 py-2";
/** Omits the lightest stop, on which the captions of the steps have a contrast below 4.5:1. */
const PODIUM_GRADIENT: GradientColors = [HERO_GRADIENT[0], HERO_GRADIENT[1]];

function PodiumStep({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation("crews");
  const { name, label, openProfile } = useEntryActions(entry);
  const isFirst = entry.rank === 1;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openProfile}
      className="flex-1 items-center gap-1 active:opacity-70"
    >
      {isFirst && (
        <View>
          <Crown size={26} color={FIXED_COLORS.gold} />
        </View>
      )}
      <View className={`rounded-full border-2 ${isFirst ? "border-gold" : "border-white/50"}`}>
        <Avatar name={entry.displayName} url={entry.avatarUrl} size={56} />
      </View>
      <Text variant="label" numberOfLines={2} className="max-w-full text-center">
        {name}
      </Text>
      <View className={STEP_CLASSES} style={{ minHeight: STEP_HEIGHTS[entry.rank - 1] }}>
        <Text variant="numberMedium">{entry.points}</Text>
        <Text variant="caption">{t("level", { level: entry.level })}</Text>
      </View>
    </Pressable>
  );
}

function OpenStep({ index }: { index: number }): ReactElement {
  const { t } = useTranslation("crews");
  return (
    <View aria-hidden className="flex-1 items-center gap-1">
      <View className="h-[60px] w-[60px] items-center justify-center rounded-full border-2 border-dashed border-white/40">
        <Text variant="numberSmall" tone="muted">
          {index + 1}
        </Text>
      </View>
      <Text variant="label" tone="muted">
        {t("leaderboard.openSpot")}
      </Text>
      <View className={`${STEP_CLASSES} opacity-50`} style={{ height: STEP_HEIGHTS[index] }} />
    </View>
  );
}

/** `leaders` are the first entries that have points. Tied riders stand on steps of equal height. */
export function Podium({ leaders }: { leaders: Entry[] }): ReactElement {
  const { t } = useTranslation("crews");
  return (
    <Hero shape="panel" colors={PODIUM_GRADIENT} className="gap-3">
      <Text variant="overline" tone="muted" role="heading" className="text-center">
        {t("leaderboard.period")}
      </Text>
      {leaders.length === 0 && <Text className="px-4 text-center">{t("leaderboard.empty")}</Text>}
      <View className="-mb-4 flex-row items-end gap-2">
        {STEP_ORDER.map((index) => {
          const entry = leaders[index];
          return entry ? (
            <PodiumStep key={index} entry={entry} />
          ) : (
            <OpenStep key={index} index={index} />
          );
        })}
      </View>
    </Hero>
  );
}
