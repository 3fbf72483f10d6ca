import { SPORTS } from "@spindrift/domain";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Screen } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import type { RootScreenProps } from "../../../navigation/params";
import { SPORT_COLORS } from "../../../theme";
import { RecordOnWatchButton } from "../../watch";
import { useRecorderState } from "../useRecorder";
import { PermissionDialog } from "./PermissionDialog";
import { ReadinessPanel, ReadinessWarning } from "./ReadinessPanel";
import { StartHero } from "./StartHero";
import { TrickLineup } from "./TrickLineup";
import { useStartSession } from "./useStartSession";

export function StartSessionScreen({
  navigation,
  route: { params },
}: RootScreenProps<"StartSession">): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const profile = useProfile();
  const isOffline = useIsOffline();
  const todaysPlan = useTodaysPlan();
  const [sport, setSport] = useState(
    params?.sport ?? todaysPlan?.sport ?? profile.sports[0] ?? SPORTS[0],
  );
  const [sports] = useState(() => [...new Set([...profile.sports, sport])]);
  const flow = useStartSession(sport);

  // Also when the screen opens while a session is already running.
  const isRecording = useRecorderState().recording !== null;
  const firstTrickId = params?.firstTrickId;
  useEffect(() => {
    if (isRecording) navigation.replace("LiveSession", { firstTrickId });
  }, [isRecording, navigation, firstTrickId]);

  return (
    <Screen
      title={t("start.title")}
      onBack={navigation.goBack}
      hero={<StartHero sports={sports} sport={sport} onChange={setSport} />}
      heroColor={SPORT_COLORS[sport].deep}
      footer={
        <>
          {flow.hasFailed && <Banner kind="error" message={t("start.failed")} />}
          <Button
            icon={Play}
            label={t("start.button", { sport: t(`shared:sport.${sport}`).toLowerCase() })}
            isBusy={flow.isBusy}
            onPress={flow.start}
          />
          <RecordOnWatchButton
            sport={sport}
            firstTrickId={firstTrickId}
            onStarted={navigation.goBack}
          />
        </>
      }
    >
      <ReadinessWarning />
      {isOffline && <Banner kind="offline" message={t("start.offline")} />}
      <TrickLineup sport={sport} />
      <ReadinessPanel />
      {flow.permissionStep && (
        <PermissionDialog
          step={flow.permissionStep}
          onContinue={flow.requestPermission}
          onSkip={flow.skipPermission}
          onClose={flow.cancel}
        />
      )}
    </Screen>
  );
}
