import Square from "lucide-react-native/icons/square";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, ErrorText, ListRow, Panel, Text } from "../../../components";
import { useServices } from "../../../services/ServicesContext";
import { useThemeColors } from "../../../theme";
import { RecordingSummary } from "../RecordingSummary";
import type { Recording } from "../recorder/Recording";
import { useFinishSession } from "../useFinishSession";
import { HoldButton } from "./HoldButton";

type EndControlProps = { recording: Recording; onFinished: (sessionId: string | null) => void };

/** A hold ends the session. A tap asks first, for riders who cannot hold. */
export function EndControl({ recording, onFinished }: EndControlProps): ReactElement {
  const { t } = useTranslation("recording");
  const { clock, haptics } = useServices();
  const colors = useThemeColors();
  const [question, setQuestion] = useState<"end" | "discard" | null>(null);
  const finish = useFinishSession(onFinished);
  const isDiscarding = question === "discard";

  function closeDialog(): void {
    setQuestion(null);
    finish.clearFailure();
  }

  return (
    <>
      <HoldButton
        label={t("live.holdToEnd")}
        isDisabled={finish.isBusy}
        onHold={() => {
          haptics.play("selection");
          finish.endSession();
        }}
        onPress={() => setQuestion("end")}
        className="h-11 flex-row gap-1.5 rounded-full px-3"
      >
        <Square size={14} color={colors.text} />
        <Text variant="captionStrong" maxFontSizeMultiplier={1.15}>
          {t("live.holdToEnd")}
        </Text>
      </HoldButton>
      <Dialog
        isOpen={question !== null || finish.hasFailed}
        title={t(isDiscarding ? "end.discardTitle" : "end.title")}
        onClose={closeDialog}
        cancelLabel={t("end.cancel")}
        confirm={{
          label: t(isDiscarding ? "end.discardConfirm" : "end.confirm"),
          variant: isDiscarding ? "danger" : "primary",
          isBusy: finish.isBusy,
          onPress: isDiscarding ? finish.discardSession : finish.endSession,
        }}
      >
        {isDiscarding && <Text>{t("end.discardMessage")}</Text>}
        <RecordingSummary recording={recording} until={clock.getTime()} />
        {finish.hasFailed && <ErrorText message={t("end.failed")} />}
        {!isDiscarding && (
          <Panel padding="rows">
            <ListRow
              icon={Trash}
              title={t("end.discard")}
              isDestructive
              onPress={() => setQuestion("discard")}
            />
          </Panel>
        )}
      </Dialog>
    </>
  );
}
