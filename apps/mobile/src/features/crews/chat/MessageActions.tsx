import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../../components";
import { copyText } from "../copyText";
import type { Message } from "./history";

export type MessageActionHandlers = {
  onReport: (messageId: string) => void;
  onBlock: (rider: { userId: string; displayName: string }) => void;
};

type MessageActionsProps = MessageActionHandlers & { message: Message; isOwn: boolean };

export function MessageActions({
  message: { id, text, senderId, senderName },
  isOwn,
  onReport,
  onBlock,
}: MessageActionsProps): ReactElement {
  const { t } = useTranslation("crews");
  return (
    <View className={`flex-row flex-wrap gap-2 pb-1 pt-2 ${isOwn ? "justify-end" : "pl-11"}`}>
      <Chip icon={Copy} label={t("chat.copy")} onPress={() => copyText(text)} />
      {!isOwn && <Chip icon={Flag} label={t("chat.report")} onPress={() => onReport(id)} />}
      {!isOwn && senderId !== null && (
        <Chip
          icon={Ban}
          label={t("chat.block")}
          onPress={() => onBlock({ userId: senderId, displayName: senderName })}
        />
      )}
    </View>
  );
}
