import { useNavigation } from "@react-navigation/native";
import Waves from "lucide-react-native/icons/waves-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, ErrorState, SkeletonList } from "../../../components";
import { StartSessionButton } from "../../recording";
import type { SessionHistory } from "./useSessionHistory";

/** What the history shows in place of sessions. */
export function HistoryPlaceholder({ history }: { history: SessionHistory }): ReactElement {
  const { t } = useTranslation(["sessions", "shared"]);
  const navigation = useNavigation();

  if (history.status === "pending") return <SkeletonList rowHeight={98} />;
  if (history.status === "error") {
    return <ErrorState message={t("readFailed")} onRetry={history.reload} />;
  }
  if (history.sport) {
    return (
      <EmptyState
        icon={Waves}
        title={t("history.noMatchTitle", { sport: t(`shared:sport.${history.sport}`) })}
        message={t("history.noMatchMessage")}
        action={{
          label: t("history.showAll"),
          variant: "outline",
          onPress: () => history.setSport(null),
        }}
      />
    );
  }
  return (
    <View className="grow justify-center">
      <View>
        <EmptyState title={t("history.emptyTitle")} message={t("history.emptyMessage")} />
      </View>
      <View className="min-w-52 gap-1 self-center">
        <StartSessionButton />
        <Button
          variant="text"
          label={t("history.logPast")}
          onPress={() => navigation.navigate("LogPastSession")}
        />
      </View>
    </View>
  );
}
