import {
  getDeviceTimeZone,
  getLocalDayKey,
  getRecentActivityCutoff,
  type RecentActivity,
  type Sport,
  summarizeRecentActivity,
} from "@spindrift/domain";
import { useMemo } from "react";

import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useNow } from "../../../hooks/useNow";
import { listSessionsSince } from "../queries";

type RecentActivityState = { data: RecentActivity | undefined; isPending: boolean };

/** One read serves every `sport`, so that changing the filter shows no loading state. */
export function useRecentActivity(sport: Sport | null): RecentActivityState {
  const todayKey = getLocalDayKey(useNow(), getDeviceTimeZone());
  const { data: sessions, isPending } = useLocalQuery({
    key: ["recentSessions", todayKey],
    tableNames: ["sessions"],
    read: (reader) => listSessionsSince(reader, getRecentActivityCutoff(todayKey)),
  });
  const data = useMemo(() => {
    const matchingSessions = sessions?.filter((session) => !sport || session.sport === sport);
    return matchingSessions && summarizeRecentActivity(matchingSessions, todayKey);
  }, [sessions, sport, todayKey]);
  return { data, isPending };
}
