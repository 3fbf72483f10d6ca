import { formatLocalTime, getDeviceTimeZone, getLocalDayKey } from "@spindrift/domain";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAccount } from "../../../account/AccountContext";
import { Panel, Seascape, Text } from "../../../components";
import { FIXED_COLORS } from "../../../theme";
import { type Crew, formatUnreadCount } from "../crewList";
import { formatDay, getSenderName } from "../crewText";

type CrewRowProps = { crew: Crew; now: number; onPress: () => void };

function formatSentAt(sentAt: number, now: number): string {
  const timeZone = getDeviceTimeZone();
  const dayKey = getLocalDayKey(sentAt, timeZone);
  const isToday = dayKey === getLocalDayKey(now, timeZone);
  return isToday ? formatLocalTime(sentAt, timeZone) : formatDay(dayKey, now);
}

function UnreadCount({ crew: { unreadCount, isMuted } }: { crew: Crew }): ReactElement {
  return (
    <View
      className={`min-h-7 min-w-7 items-center justify-center rounded-full px-2 ${isMuted ? "bg-text/10" : "bg-accent"}`}
    >
      <Text variant="captionStrong" tone={isMuted ? "default" : "ink"}>
        {formatUnreadCount(unreadCount)}
      </Text>
    </View>
  );
}

export function CrewRow({ crew, now, onPress }: CrewRowProps): ReactElement {
  const { t } = useTranslation("crews");
  const { userId } = useAccount();
  const { lastMessage, unreadCount, isMuted, memberCount } = crew;
  const senderName =
    lastMessage && (lastMessage.senderId === userId ? t("you") : getSenderName(lastMessage));
  const text = lastMessage?.text.replace(/\s+/g, " ") ?? t("list.noMessages");
  const labelParts = [
    crew.name,
    unreadCount > 0 && t("list.unread", { count: unreadCount }),
    isMuted && t("list.muted"),
    senderName ? t("list.preview", { name: senderName, text }) : text,
  ];
  return (
    <Panel
      padding="none"
      onPress={onPress}
      accessibilityLabel={labelParts.filter(Boolean).join(", ")}
      className="mb-3"
    >
      <Seascape seed={crew.id} riderCount={memberCount}>
        <View className="flex-row items-center gap-2 px-4 pb-2.5 pt-0.5">
          <Text variant="titleSmall" className="flex-1">
            {crew.name}
          </Text>
          {isMuted && <BellOff size={16} color={FIXED_COLORS.white} />}
          <Text variant="captionStrong" tone="muted">
            {t("memberCount", { count: memberCount })}
          </Text>
        </View>
      </Seascape>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <View className="flex-1">
          {lastMessage && (
            <View className="flex-row gap-2">
              <Text variant="captionStrong" numberOfLines={1} className="shrink">
                {senderName}
              </Text>
              <Text variant="caption" tone="muted">
                {formatSentAt(lastMessage.sentAt, now)}
              </Text>
            </View>
          )}
          <Text tone={unreadCount > 0 ? "default" : "muted"} numberOfLines={1}>
            {text}
          </Text>
        </View>
        {unreadCount > 0 && <UnreadCount crew={crew} />}
      </View>
    </Panel>
  );
}
