import { FlashList } from "@shopify/flash-list";
import { SPORTS, type Sport } from "@spindrift/domain";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import {
  QueryPlaceholder,
  SegmentedControl,
  Skeleton,
  SkeletonList,
  Text,
} from "../../../components";
import { ConnectionBanner } from "../ConnectionBanner";
import { getCrewKey } from "../crewList";
import { EntryRow } from "./EntryRow";
import { PODIUM_SIZE, Podium } from "./Podium";

export function LeaderboardTab({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation(["crews", "shared"]);
  const { api } = useAccount();
  const [filter, setFilter] = useState<Sport | "all">("all");
  const query = useQuery({
    queryKey: getCrewKey(crewId, "leaderboard", filter),
    queryFn: async () => {
      const params = { path: { crewId }, query: filter === "all" ? {} : { sport: filter } };
      return (await callApi(api.GET("/crews/{crewId}/leaderboard", { params }))).entries;
    },
    placeholderData: keepPreviousData,
  });
  const sportFilter = (
    <SegmentedControl
      isDense
      options={[
        { value: "all", label: t("leaderboard.allSports") },
        ...SPORTS.map((sport) => ({ value: sport, label: t(`shared:sport.${sport}`) })),
      ]}
      value={filter}
      onChange={setFilter}
    />
  );

  if (!query.data) {
    return (
      <>
        {filter !== "all" && sportFilter}
        <QueryPlaceholder query={query}>
          <View className="gap-3">
            <Skeleton height={280} />
            <SkeletonList rowCount={3} rowHeight={66} />
          </View>
        </QueryPlaceholder>
      </>
    );
  }

  const leaders = query.data.slice(0, PODIUM_SIZE).filter((entry) => entry.points > 0);
  return (
    <>
      <ConnectionBanner query={query} />
      <FlashList
        data={query.data.slice(leaders.length)}
        keyExtractor={(entry) => entry.userId}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <View className={query.isPlaceholderData ? "opacity-60" : "opacity-100"}>
              <Podium leaders={leaders} />
            </View>
            {sportFilter}
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" tone="muted" className="px-4 pb-4 pt-1 text-center">
            {t("leaderboard.rules")}
          </Text>
        }
      />
    </>
  );
}
