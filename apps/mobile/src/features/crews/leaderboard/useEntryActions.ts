import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../../account/AccountContext";
import type { Schemas } from "../../../api/types";

export type Entry = Schemas["LeaderboardEntry"];

type EntryActions = { isOwn: boolean; name: string; label: string; openProfile: () => void };

/** What the podium and the rows below it share. */
export function useEntryActions({ userId, displayName, rank, points, level }: Entry): EntryActions {
  const { t } = useTranslation(["crews", "shared"]);
  const navigation = useNavigation();
  const isOwn = userId === useAccount().userId;
  const name = isOwn ? t("you") : displayName;
  const pointsText = t("shared:points", { count: points });
  return {
    isOwn,
    name,
    label: t("leaderboard.entry", { rank, name, level, points: pointsText }),
    openProfile: () => navigation.navigate("Profile", { userId }),
  };
}
