import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../account/AccountContext";
import { Button, Dialog, ErrorText, Text } from "../../components";
import { useServices } from "../../services/ServicesContext";
import { RecordingSummary } from "./RecordingSummary";
import type { Recording } from "./recorder/Recording";
import { useFinishSession } from "./useFinishSession";
import { useRecorder, useRecorderState } from "./useRecorder";

/** Restores a session that the app was terminated in. */
export function RecordingHost(): ReactElement | null {
  const recorder = useRecorder();
  const { crashReporter } = useServices();
  const { userId } = useAccount();
  const { recording, isInterrupted } = useRecorderState();

  useEffect(() => {
    recorder.openAccount(userId).catch(crashReporter.reportError);
  }, [recorder, userId, crashReporter]);

  return recording && isInterrupted ? <InterruptedSessionDialog recording={recording} /> : null;
}

function InterruptedSessionDialog({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation("recording");
  const navigation = useNavigation();
  const recorder = useRecorder();
  const canResume = !recording.isExpired(useServices().clock.getTime());
  const finish = useFinishSession((sessionId) => {
    if (sessionId) navigation.navigate("SessionReview", { sessionId });
  });

  function resumeSession(): void {
    void recorder.resumeSession();
    navigation.navigate("LiveSession");
  }

  return (
    <Dialog
      isOpen
      title={t("interrupted.title")}
      onClose={canResume ? resumeSession : finish.endSession}
      footer={
        <>
          {canResume && (
            <Button
              label={t("interrupted.resume")}
              isDisabled={finish.isBusy}
              onPress={resumeSession}
            />
          )}
          <Button
            label={t("interrupted.end")}
            variant={canResume ? "outline" : "primary"}
            isBusy={finish.isBusy}
            onPress={finish.endSession}
          />
        </>
      }
    >
      <Text>{t("interrupted.message")}</Text>
      <RecordingSummary recording={recording} until={recording.lastActivityAt} />
      {finish.hasFailed && <ErrorText message={t("end.failed")} />}
    </Dialog>
  );
}
