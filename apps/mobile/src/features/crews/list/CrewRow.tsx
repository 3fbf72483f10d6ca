import { formatLocalTime, getDeviceTimeZone, getLocalDayKey } from "@spindrift/domain";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { Avatar, Panel, Text } from "../../../components";
import { useThemeColors } from "../../../theme";
import { type Crew, formatUnreadCount } from "../crewList";
import { formatDay, getSenderName } from "../crewText";

type CrewRowProps = { crew: Crew; now: number; onPress: () => void };

function formatSentAt(sentAt: number, now: number): string {
  const timeZone = getDeviceTimeZone();
  const dayKey = getLocalDayKey(sentAt, timeZone);
  const isToday = dayKey === getLocalDayKey(now, timeZone);
  return isToday ? formatLocalTime(sentAt, timeZone) : formatDay(dayKey, now);
}

export function CrewRow({ crew, now, onPress }: CrewRowProps): ReactElement {
  const { t } = useTranslation("crews");
  const { userId } = useAccount();
  const colors = useThemeColors();
  const { lastMessage, unreadCount, isMuted } = crew;
  const preview = lastMessage
    ? t("list.preview", {
        name: lastMessage.senderId === userId ? t("you") : getSenderName(lastMessage),
        text: lastMessage.text.replace(/\s+/g, " "),
      })
    : t("list.noMessages");
  const labelParts = [
    crew.name,
    unreadCount > 0 && t("list.unread", { count: unreadCount }),
    isMuted && t("list.muted"),
    preview,
  ];
  return (
    <Panel
      onPress={onPress}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      className="mb-3 flex-row items-center gap-3"
    >
      <Avatar name={crew.name} size={56} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {crew.name}
          </Text>
          {lastMessage && (
            <Text variant="captionStrong" tone={unreadCount > 0 ? "link" : "muted"}>
              {formatSentAt(lastMessage.sentAt, now)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Text tone={unreadCount > 0 ? "default" : "muted"} numberOfLines={1}>
              {preview}
            </Text>
            <Text variant="caption" tone="muted">
              {t("memberCount", { count: crew.memberCount })}
            </Text>
          </View>
          {isMuted && <BellOff size={16} color={colors.textMuted} />}
          {unreadCount > 0 && (
            <View
              className={`min-h-6 min-w-6 items-center justify-center rounded-full px-1.5 ${isMuted ? "bg-text/10" : "bg-accent"}`}
            >
              <Text variant="captionStrong" tone={isMuted ? "default" : "ink"}>
                {formatUnreadCount(unreadCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Panel>
  );
}
