import { StackActions, useNavigation } from "@react-navigation/native";
import Timer from "lucide-react-native/icons/timer";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ErrorState, Screen, Skeleton, SkeletonList } from "../../components";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import { findSessionContents, type SessionContents } from "./queries";

type SessionGateProps = {
  sessionId: string;
  children: (contents: SessionContents) => ReactElement;
};

/** Renders `children` for an ended session, and a whole screen for every other state. */
export function SessionGate({ sessionId, children }: SessionGateProps): ReactElement {
  const { t } = useTranslation("sessions");
  const navigation = useNavigation();
  const { data, isPending, isError, refetch } = useLocalQuery({
    key: ["sessionContents", sessionId],
    tableNames: ["sessions", "attempts", "marks"],
    read: (reader) => findSessionContents(reader, sessionId),
  });
  if (data && data.session.state !== "recording") return children(data);

  return (
    <Screen title={t("gate.title")} onBack={navigation.goBack}>
      {isPending && (
        <>
          <Skeleton height={240} />
          <SkeletonList rowCount={4} />
        </>
      )}
      {isError && <ErrorState message={t("readFailed")} onRetry={refetch} />}
      {data === null && (
        <EmptyState
          icon={Trash}
          title={t("gate.deletedTitle")}
          message={t("gate.deletedMessage")}
          action={{
            label: t("gate.showSessions"),
            onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Sessions" })),
          }}
        />
      )}
      {!!data && (
        <EmptyState
          icon={Timer}
          title={t("gate.recordingTitle")}
          message={t("gate.recordingMessage")}
          action={{
            label: t("gate.showLiveSession"),
            onPress: () => navigation.dispatch(StackActions.popTo("LiveSession")),
          }}
        />
      )}
    </Screen>
  );
}
