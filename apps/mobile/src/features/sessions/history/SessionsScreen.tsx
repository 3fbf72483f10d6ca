import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { Banner, Chip, ChipRow, IconButton, Screen } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { getAggregateSyncState, useOutboxEntries } from "../../../hooks/useOutbox";
import { useThemeColors } from "../../../theme";
import { HistoryPlaceholder } from "./HistoryPlaceholder";
import { MonthHeader } from "./MonthHeader";
import { RecentActivityHero } from "./RecentActivityHero";
import { SessionRow } from "./SessionRow";
import { type HistoryItem, useSessionHistory } from "./useSessionHistory";
import { useSyncRefresh } from "./useSyncRefresh";

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();
  const colors = useThemeColors();
  const history = useSessionHistory();
  const outboxEntries = useOutboxEntries();
  const isOffline = useIsOffline();
  const { isRefreshing, refresh } = useSyncRefresh();

  const hasItems = history.items.length > 0;
  const hasHistory = hasItems || history.sport !== null;
  const refreshControl = (
    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.textMuted} />
  );

  const actions = (
    <>
      {hasHistory && (
        <IconButton
          icon={Plus}
          label={t("history.logPast")}
          onPress={() => navigation.navigate("LogPastSession")}
        />
      )}
      <IconButton
        icon={ChartColumn}
        label={t("history.analytics")}
        onPress={() => navigation.navigate("Analytics")}
      />
    </>
  );

  const listHeader = (
    <>
      {isOffline && <Banner kind="offline" message={t("history.offline")} />}
      {hasHistory && history.sports.length > 1 && (
        <ChipRow>
          {[null, ...history.sports].map((sport) => (
            <Chip
              key={sport ?? "all"}
              role="radio"
              label={sport ? t(`shared:sport.${sport}`) : t("history.allSports")}
              isSelected={sport === history.sport}
              onPress={() => history.setSport(sport)}
            />
          ))}
        </ChipRow>
      )}
      {hasItems && <RecentActivityHero sport={history.sport} />}
    </>
  );

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === "month") return <MonthHeader month={item} />;
    const { state } = getAggregateSyncState(outboxEntries, { kind: "session", id: item.id });
    return <SessionRow session={item.session} syncState={state} />;
  }

  if (!hasItems) {
    return (
      <Screen title={t("history.title")} actions={actions} refreshControl={refreshControl}>
        {listHeader}
        <HistoryPlaceholder history={history} />
      </Screen>
    );
  }
  return (
    <Screen title={t("history.title")} actions={actions} layout="bare">
      <FlashList
        testID="session-history"
        data={history.items}
        extraData={outboxEntries}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<View className="gap-3">{listHeader}</View>}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        // Otherwise a new session would be inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={history.loadNextPage}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
