import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BrandMark, Button, CardFrame, SkeletonList, Stat, Text } from "../../../components";
import { describeSportAndBand } from "../../../i18n/details";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import type { BagCard } from "../bagCards";
import { GoldProgress } from "../GoldProgress";
import type { TrickHistory } from "./trickHistory";
import { useHistoryFacts } from "./useHistoryFacts";
import { useTrickHistory } from "./useTrickHistory";

type HistoryFactsProps = { card: BagCard; history: TrickHistory };

function HistoryFacts({ card: { trick, entry }, history }: HistoryFactsProps): ReactElement {
  const { t } = useTranslation("bag");
  const facts = useHistoryFacts(entry, history);
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {facts.map(({ label, value }) => (
        <Stat
          key={label}
          label={label}
          value={value}
          size="small"
          className="min-w-[45%] max-w-full grow"
        />
      ))}
      {!history.firstLanding && (
        <View className="w-full gap-2.5">
          <Text variant="caption" tone="muted">
            {t("history.notLogged")}
          </Text>
          <Text variant="label">{t("history.cue", { cue: trick.coachingCue })}</Text>
        </View>
      )}
    </View>
  );
}

/** The back of a collected card. */
export function CardHistory({ card, width }: { card: BagCard; width: number }): ReactElement {
  const { t } = useTranslation(["bag", "shared"]);
  const { trick, entry } = card;
  const history = useTrickHistory(trick.id);
  const isGold = entry.state === "mastered";
  const ramp = SPORT_COLORS[trick.sport];
  return (
    <CardFrame width={width} isGold={isGold}>
      <LinearGradient colors={[ramp.deep, FIXED_COLORS.ink]} style={StyleSheet.absoluteFill} />
      <ScrollView nestedScrollEnabled contentContainerClassName="grow gap-3 p-4">
        <View className="flex-row items-center gap-2 border-b border-white/15 pb-3">
          <View className="flex-1">
            <Text variant="overline" tone={isGold ? "gold" : "muted"}>
              {describeSportAndBand(trick)}
            </Text>
            <Text variant="titleSmall">{trick.name}</Text>
          </View>
          <BrandMark size={40} color={isGold ? FIXED_COLORS.gold : ramp.light} />
        </View>
        {history.data && <HistoryFacts card={card} history={history.data} />}
        {history.isPending && <SkeletonList rowCount={3} rowHeight={24} />}
        {history.isError && (
          <>
            <Text role="alert">{t("history.loadFailed")}</Text>
            <Button variant="text" label={t("shared:action.retry")} onPress={history.refetch} />
          </>
        )}
        <View className="mt-auto border-t border-white/15 pt-3">
          <GoldProgress entry={entry} />
        </View>
      </ScrollView>
    </CardFrame>
  );
}
