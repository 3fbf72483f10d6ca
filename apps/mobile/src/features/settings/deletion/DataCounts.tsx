import { formatNumber } from "@spindrift/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { Banner, Hero, Skeleton, Stat, Text, useIsNarrowScreen } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";

const KINDS = ["cards", "sessions", "clips", "spots", "plans", "crews"] as const;

export function DataCounts(): ReactElement {
  const { t } = useTranslation(["settings", "shared"]);
  const { api } = useAccount();
  const isOffline = useIsOffline();
  const columnClass = useIsNarrowScreen() ? "w-1/2" : "w-1/3";
  const query = useQuery({
    queryKey: ["dataCounts"],
    queryFn: () => callApi(api.GET("/me/data-counts")),
    gcTime: 0,
  });

  return (
    <>
      <Hero shape="panel">
        <Text variant="titleSmall" role="heading">
          {t("deletion.headline")}
        </Text>
        <Text tone="muted">{t("deletion.intro")}</Text>
        <View className="flex-row flex-wrap">
          {KINDS.map((kind) => {
            const count = query.data?.counts.find((entry) => entry.kind === kind)?.count;
            return (
              <View key={kind} className={`${columnClass} pr-3 pt-3`}>
                {query.isPending ? (
                  <Skeleton height={48} radius={10} />
                ) : (
                  <Stat
                    label={t(`deletion.count.${kind}`)}
                    value={count === undefined ? "–" : formatNumber(count)}
                  />
                )}
              </View>
            );
          })}
        </View>
      </Hero>
      {query.isError && !isOffline && (
        <Banner
          kind="error"
          message={t("deletion.countsFailed")}
          action={{ label: t("shared:action.retry"), onPress: () => void query.refetch() }}
        />
      )}
    </>
  );
}
