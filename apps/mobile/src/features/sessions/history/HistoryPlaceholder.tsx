import { useNavigation } from "@react-navigation/native";
import Waves from "lucide-react-native/icons/waves-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, ErrorState, Skeleton, SkeletonList } from "../../../components";
import { StartSessionButton } from "../../recording";
import type { SessionHistory } from "./useSessionHistory";

/** What the history shows in place of sessions. */
export function HistoryPlaceholder({ history }: { history: SessionHistory }): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();

  if (history.status === "pending") {
    return (
      <>
        <Skeleton height={222} />
        <SkeletonList rowCount={4} rowHeight={108} />
      </>
    );
  }
  if (history.status === "error") {
    return <ErrorState message={t("readFailed")} onRetry={history.reload} />;
  }

  const { sport } = history;
  return (
    <View className="grow justify-center">
      <View>
        {sport ? (
          <EmptyState
            icon={Waves}
            title={t("history.noMatchTitle", { sport: t(`shared:sport.${sport}`) })}
            message={t("history.noMatchMessage")}
          />
        ) : (
          <EmptyState title={t("history.emptyTitle")} message={t("history.emptyMessage")} />
        )}
      </View>
      <View className="min-w-52 gap-1 self-center">
        <StartSessionButton params={sport ? { sport } : undefined} />
        {sport ? (
          <Button
            variant="text"
            label={t("history.showAll")}
            onPress={() => history.setSport(null)}
          />
        ) : (
          <Button
            variant="text"
            label={t("history.logPast")}
            onPress={() => navigation.navigate("LogPastSession")}
          />
        )}
      </View>
    </View>
  );
}
