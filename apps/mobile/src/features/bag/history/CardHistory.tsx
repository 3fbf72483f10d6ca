import type { BagEntry } from "@spindrift/domain";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BrandMark, Button, CardFrame, SkeletonList, Text } from "../../../components";
import { FIXED_COLORS, SPORT_COLORS } from "../../../theme";
import type { BagCard } from "../bagCards";
import type { TrickHistory } from "./trickHistory";
import { useHistoryFacts } from "./useHistoryFacts";
import { useTrickHistory } from "./useTrickHistory";

function HistoryFacts({
  entry,
  history,
}: {
  entry: BagEntry;
  history: TrickHistory;
}): ReactElement {
  const { t } = useTranslation("bag");
  const facts = useHistoryFacts(entry, history);
  return (
    <View>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          className="flex-row items-center justify-between gap-3 border-t border-white/15 py-2"
        >
          <Text variant="overline" tone="muted" className="max-w-[55%]">
            {label}
          </Text>
          <Text variant="numberSmall" numberOfLines={2} className="flex-1 text-right">
            {value}
          </Text>
        </View>
      ))}
      {!history.firstLanding && (
        <Text variant="caption" tone="muted" className="mt-2">
          {t("history.notLogged")}
        </Text>
      )}
    </View>
  );
}

/** The back of a collected card. */
export function CardHistory({
  card: { trick, entry },
  width,
}: {
  card: BagCard;
  width: number;
}): ReactElement {
  const { t } = useTranslation(["bag", "shared"]);
  const history = useTrickHistory(trick.id);
  const isGold = entry.state === "mastered";
  const ramp = SPORT_COLORS[trick.sport];
  return (
    <CardFrame width={width} isGold={isGold}>
      <LinearGradient colors={[ramp.deep, FIXED_COLORS.ink]} style={StyleSheet.absoluteFill} />
      <View className="absolute -bottom-6 -right-3 opacity-15">
        <BrandMark size={width * 0.6} color={isGold ? FIXED_COLORS.gold : ramp.light} />
      </View>
      <ScrollView contentContainerClassName="p-4">
        <Text variant="overline" tone={isGold ? "gold" : "muted"}>
          {t(`shared:sport.${trick.sport}`)} · {t(`shared:band.${trick.band}`)}
        </Text>
        <Text variant="titleSmall" className="mb-3">
          {trick.name}
        </Text>
        {history.data && <HistoryFacts entry={entry} history={history.data} />}
        {history.isPending && <SkeletonList rowCount={4} rowHeight={24} />}
        {history.isError && (
          <>
            <Text role="alert">{t("history.loadFailed")}</Text>
            <Button variant="text" label={t("shared:action.retry")} onPress={history.refetch} />
          </>
        )}
      </ScrollView>
    </CardFrame>
  );
}
