import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState, ErrorState, LightStatusBar, Screen } from "../../../components";
import type { RootScreenProps } from "../../../navigation/params";
import { useServices } from "../../../services/ServicesContext";
import { ThemeScope } from "../../../theme";
import type { Recording } from "../recorder/Recording";
import { useLocationPermission } from "../useLocationPermission";
import { useRecorder } from "../useRecorder";
import { useSessionAttempts } from "../useSessionAttempts";
import { LiveControls } from "./LiveControls";

type LiveSessionScreenProps = RootScreenProps<"LiveSession">;

export function LiveSessionScreen(props: LiveSessionScreenProps): ReactElement {
  const { t } = useTranslation("recording");
  const recorder = useRecorder();
  // Read once, so that the screen keeps its content while it is replaced after the end.
  const [recording] = useState(() => recorder.state.getState().recording);
  if (recording) return <LiveSession {...props} recording={recording} />;
  return (
    <Screen onBack={props.navigation.goBack}>
      <EmptyState
        title={t("live.noSessionTitle")}
        message={t("live.noSessionMessage")}
        action={{
          label: t("start.title"),
          onPress: () => props.navigation.replace("StartSession"),
        }}
      />
    </Screen>
  );
}

function LiveSession({
  navigation,
  route,
  recording,
}: LiveSessionScreenProps & { recording: Recording }): ReactElement {
  const { t } = useTranslation("recording");
  const insets = useSafeAreaInsets();
  const recorder = useRecorder();
  const attempts = useSessionAttempts(recording.session.id);
  useFocusEffect(useServices().keepAwake.acquire);

  // The rider can grant the permission, or switch location on, in the middle of a session.
  const { permission } = useLocationPermission();
  const canTrack = permission?.foreground === "granted" && permission.isServiceEnabled;
  useEffect(() => {
    if (canTrack) void recorder.resumeSession();
  }, [canTrack, recorder]);

  function handleFinished(sessionId: string | null): void {
    if (sessionId) navigation.replace("SessionReview", { sessionId });
    else navigation.goBack();
  }

  return (
    // Black in both themes: it is the most legible in glare, and an OLED screen uses least power.
    <ThemeScope
      palette="dark"
      className="flex-1 bg-black"
      style={{ paddingTop: insets.top + 4, paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <LightStatusBar />
      {attempts.data && (
        <LiveControls
          recording={recording}
          attempts={attempts.data}
          firstTrickId={route.params?.firstTrickId}
          onFinished={handleFinished}
        />
      )}
      {attempts.isLoadingError && (
        <ErrorState message={t("live.loadFailed")} onRetry={attempts.refetch} />
      )}
    </ThemeScope>
  );
}
