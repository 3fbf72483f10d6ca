import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Avatar, Text } from "../../../components";
import { type Entry, useEntryActions } from "./useEntryActions";

export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation("crews");
  const { isOwn, name, label, openProfile } = useEntryActions(entry);
  const trickCount = t("leaderboard.trickCount", { count: entry.trickCount });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={openProfile}
      className={`mb-2 flex-row items-center gap-3 rounded-panel border bg-surface px-4 py-2.5 active:opacity-70 ${isOwn ? "border-link" : "border-border"}`}
    >
      <Text variant="numberSmall" tone="muted" className="min-w-5 text-center">
        {entry.points > 0 ? entry.rank : "–"}
      </Text>
      <Avatar name={entry.displayName} url={entry.avatarUrl} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {`${t("level", { level: entry.level })} · ${trickCount}`}
        </Text>
      </View>
      <Text variant="number">{entry.points}</Text>
    </Pressable>
  );
}
