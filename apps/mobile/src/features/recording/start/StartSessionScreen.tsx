import { SPORTS } from "@spindrift/domain";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Screen } from "../../../components";
import { useProfile } from "../../../hooks/riderData";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useTodaysPlan } from "../../../hooks/useTodaysPlan";
import type { RootScreenProps } from "../../../navigation/params";
import { RecordOnWatchButton } from "../../watch";
import { useRecorderState } from "../useRecorder";
import { PermissionDialog } from "./PermissionDialog";
import { ReadinessPanel, ReadinessWarning } from "./ReadinessPanel";
import { SportPicker } from "./SportPicker";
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
      <SportPicker sports={sports} value={sport} onChange={setSport} />
      {isOffline && <Banner kind="offline" message={t("start.offline")} />}
      <ReadinessPanel sport={sport} />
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
