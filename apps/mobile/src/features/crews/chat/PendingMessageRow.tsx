import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text } from "../../../components";
import { useIsOffline } from "../../../hooks/useIsOffline";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { useThemeColors } from "../../../theme";
import { BUBBLE_CLASSES } from "./MessageRow";
import { deletePendingMessage, type PendingMessage, savePendingMessage } from "./pendingMessages";

export function PendingMessageRow({ message }: { message: PendingMessage }): ReactElement {
  const { t } = useTranslation(["crews", "shared"]);
  const colors = useThemeColors();
  const isOffline = useIsOffline();
  const save = useLocalWrite(savePendingMessage);
  const discard = useLocalWrite(deletePendingMessage);
  const { hasFailed } = message;
  const StatusIcon = hasFailed ? CircleAlert : Clock;
  const waitingText = t(isOffline ? "chat.waiting" : "chat.sending");
  return (
    <View className="items-end pt-2">
      <View
        className={`${BUBBLE_CLASSES} rounded-br-md ${hasFailed ? "border border-danger bg-danger/10" : "bg-primary opacity-70"}`}
      >
        <Text tone={hasFailed ? "default" : "onPrimary"}>{message.text}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-1.5 pr-1 pt-1">
        <StatusIcon size={13} color={hasFailed ? colors.danger : colors.textMuted} />
        <Text variant="captionStrong" tone={hasFailed ? "danger" : "muted"} aria-live="polite">
          {hasFailed ? t("chat.failed") : waitingText}
        </Text>
        {hasFailed && (
          <>
            <Button
              variant="text"
              label={t("shared:action.delete")}
              onPress={() => discard.mutate(message.id)}
            />
            <Button
              variant="text"
              label={t("shared:action.retry")}
              onPress={() => save.mutate({ ...message, hasFailed: false })}
            />
          </>
        )}
      </View>
    </View>
  );
}
