import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { ErrorText, IconButton } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { useServices } from "../../../services/ServicesContext";
import { useThemeColors } from "../../../theme";
import { savePendingMessage } from "./pendingMessages";
import { useDraft } from "./useDraft";

const MAX_MESSAGE_LENGTH = 2000;

export function Composer({ crewId }: { crewId: string }): ReactElement {
  const { t } = useTranslation("crews");
  const colors = useThemeColors();
  const { createId } = useServices();
  const [draft, saveDraft] = useDraft(crewId);
  const enqueue = useLocalWrite(savePendingMessage);
  const text = draft.trim();
  // The server counts code points.
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    saveDraft("");
    enqueue.mutate(
      { id: createId(), crewId, text, hasFailed: false },
      { onError: () => saveDraft(draft) },
    );
  }

  return (
    <>
      {isTooLong && <ErrorText message={t("chat.tooLong")} />}
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label={t("chat.field")}
          placeholder={t("chat.field")}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.progress}
          value={draft}
          onChangeText={saveDraft}
          multiline
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-border-strong bg-background px-4 py-2.5 font-regular text-[16px] text-text focus:border-link"
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t("chat.send")}
          isDisabled={text === "" || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
