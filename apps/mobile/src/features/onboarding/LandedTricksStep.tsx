import { FlashList } from "@shopify/flash-list";
import Route from "lucide-react-native/icons/route";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner, Button, EmptyState, Screen, SearchField, SportTabs, Text } from "../../components";
import { ChecklistRow } from "./ChecklistRow";
import { useDraft } from "./DraftContext";
import type { StepProps } from "./params";
import { StepHeader } from "./StepHeader";
import { useChecklist } from "./useChecklist";

export function LandedTricksStep({ navigation }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "shared"]);
  const { draft } = useDraft();
  const {
    sport,
    nextSport,
    query,
    items,
    tickedIds,
    level,
    offer,
    selectSport,
    setQuery,
    setTicked,
  } = useChecklist();

  // With the keyboard open, the full header would leave no room for the results.
  const isSearching = query !== "";

  const header = (
    <View className="gap-3 px-4 pb-1 pt-3">
      <StepHeader
        stepName="LandedTricks"
        title={t("tricks.title")}
        subtitle={t("tricks.subtitle")}
        isCompact={isSearching}
        onBack={() => navigation.popTo("Sports")}
      />
      {!isSearching && <SportTabs sports={draft.sports} value={sport} onChange={selectSport} />}
      <SearchField label={t("tricks.search", { sport })} value={query} onChangeText={setQuery} />
    </View>
  );

  const footer = (
    <>
      {offer && (
        <Banner
          kind="info"
          icon={Route}
          message={t("tricks.offer", { name: offer.trick.name, count: offer.prerequisites.length })}
          action={{
            label: t("tricks.acceptOffer", { count: offer.prerequisites.length }),
            onPress: () => setTicked(offer.prerequisites, true),
          }}
        />
      )}
      <View className="flex-row items-center gap-4">
        <View aria-live="polite" className="min-w-24">
          <Text variant="titleSmall">{t("tricks.cardCount", { count: tickedIds.size })}</Text>
          <Text variant="captionStrong" tone="muted">
            {t("tricks.level", { level })}
          </Text>
        </View>
        <Button
          label={
            nextSport
              ? t("tricks.nextSport", { sport: t(`shared:sport.${nextSport}`) })
              : t("continue")
          }
          onPress={() => (nextSport ? selectSport(nextSport) : navigation.navigate("HomeSpot"))}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <Screen layout="bare" footer={footer}>
      <FlashList
        key={sport}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => (
          <ChecklistRow item={item} tickedIds={tickedIds} onChange={setTicked} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t("tricks.noMatchTitle")}
            message={t("tricks.noMatch")}
            action={{ label: t("tricks.showBasics"), onPress: () => setQuery("") }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
