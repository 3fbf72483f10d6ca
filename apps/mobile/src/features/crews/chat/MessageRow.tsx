import { useNavigation } from "@react-navigation/native";
import { formatLocalTime } from "@spindrift/domain";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { Avatar, Text } from "../../../components";
import { useThemeColors } from "../../../theme";
import { formatDay, getSenderName } from "../crewText";
import type { MessageRowData } from "./chatRows";
import type { Message } from "./history";
import { type MessageActionHandlers, MessageActions } from "./MessageActions";

export const BUBBLE_CLASSES = "min-h-11 max-w-[78%] justify-center rounded-[20px] px-3.5 py-2";

type MessageRowProps = MessageActionHandlers & {
  row: MessageRowData;
  now: number;
  timeZone: string;
  isSelected: boolean;
  onToggle: () => void;
};

function SenderAvatar({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation("crews");
  const navigation = useNavigation();
  const colors = useThemeColors();
  const { senderId, senderName, senderAvatarUrl } = message;
  if (senderId === null) {
    return (
      <View className="h-9 w-9 items-center justify-center rounded-full bg-text/10">
        <UserX size={18} color={colors.textMuted} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t("openProfile", { name: senderName })}
      onPress={() => navigation.navigate("Profile", { userId: senderId })}
      className="h-11 w-11 justify-end active:opacity-60"
    >
      <Avatar name={senderName} url={senderAvatarUrl} size={36} />
    </Pressable>
  );
}

function HiddenBubble(): ReactElement {
  const { t } = useTranslation("crews");
  const colors = useThemeColors();
  return (
    <View
      className={`${BUBBLE_CLASSES} flex-row items-center gap-2 border border-dashed border-border-strong`}
    >
      <ShieldOff size={16} color={colors.textMuted} />
      <Text variant="label" tone="muted" className="shrink">
        {t("chat.hidden")}
      </Text>
    </View>
  );
}

export function MessageRow({
  row: { message, newDayKey, isGroupStart, isGroupEnd },
  now,
  timeZone,
  isSelected,
  onToggle,
  ...handlers
}: MessageRowProps): ReactElement {
  const { t } = useTranslation("crews");
  const isOwn = message.senderId === useAccount().userId;
  const isVisible = message.status === "visible";
  const senderName = isOwn ? t("you") : getSenderName(message);
  const time = formatLocalTime(message.sentAt, timeZone);
  const tailClass = isOwn ? "rounded-br-md" : "rounded-bl-md";
  return (
    <View className={isGroupStart ? "pt-3" : "pt-1"}>
      {newDayKey !== null && (
        <View className="flex-row items-center gap-3 pb-3">
          <View className="h-px flex-1 bg-border" />
          <Text variant="overline" tone="muted" role="heading">
            {formatDay(newDayKey, now)}
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
      )}
      {isGroupStart && (
        <View className={`flex-row gap-2 pb-1 ${isOwn ? "justify-end pr-2" : "pl-[52px]"}`}>
          {!isOwn && (
            <Text variant="captionStrong" numberOfLines={1} className="shrink">
              {senderName}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
      )}
      <View className={`flex-row items-end ${isOwn ? "justify-end" : ""}`}>
        {!isOwn && <View className="w-11">{isGroupEnd && <SenderAvatar message={message} />}</View>}
        {isVisible ? (
          <Pressable
            role="button"
            aria-label={`${senderName}, ${time}: ${message.text}`}
            aria-expanded={isSelected}
            accessibilityHint={t("chat.actionsHint")}
            onPress={onToggle}
            onLongPress={onToggle}
            className={`${BUBBLE_CLASSES} active:opacity-70 ${isGroupEnd ? tailClass : ""} ${isOwn ? "bg-primary" : "border border-border bg-surface"}`}
          >
            <Text tone={isOwn ? "onPrimary" : "default"}>{message.text}</Text>
          </Pressable>
        ) : (
          <HiddenBubble />
        )}
      </View>
      {isSelected && isVisible && <MessageActions {...handlers} message={message} isOwn={isOwn} />}
    </View>
  );
}
