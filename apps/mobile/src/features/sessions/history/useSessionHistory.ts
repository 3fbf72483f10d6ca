import { groupSessionsByMonth, SPORTS, type Sport } from "@spindrift/domain";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useAccount } from "../../../account/AccountContext";
import { useProfile } from "../../../hooks/riderData";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import {
  FIRST_HISTORY_CURSOR,
  HISTORY_PAGE_SIZE,
  type HistoryCursor,
  type HistorySession,
  listHistoryPage,
  listRiddenSports,
} from "../queries";

export type HistoryMonthItem = {
  type: "month";
  id: string;
  /** Null while later pages may hold more sessions of the month. */
  totals: { sessionCount: number; durationMs: number } | null;
};

export type HistoryItem =
  HistoryMonthItem | { type: "session"; id: string; session: HistorySession };

export type SessionHistory = {
  status: "pending" | "error" | "success";
  items: HistoryItem[];
  sports: Sport[];
  sport: Sport | null;
  setSport: (sport: Sport | null) => void;
  loadNextPage: () => void;
  reload: () => void;
};

function createItems(sessions: HistorySession[], hasNextPage: boolean): HistoryItem[] {
  return groupSessionsByMonth(sessions).flatMap((month, index, months): HistoryItem[] => {
    const isComplete = !hasNextPage || index < months.length - 1;
    const totals = {
      sessionCount: month.sessions.length,
      durationMs: month.sessions.reduce((sum, item) => sum + item.endedAt - item.startedAt, 0),
    };
    return [
      { type: "month", id: month.monthKey, totals: isComplete ? totals : null },
      ...month.sessions.map((session) => ({ type: "session" as const, id: session.id, session })),
    ];
  });
}

export function useSessionHistory(): SessionHistory {
  const { database } = useAccount();
  const profile = useProfile();
  const [chosenSport, setSport] = useState<Sport | null>(null);

  const { data: riddenSports = [] } = useLocalQuery({
    key: ["riddenSports"],
    tableNames: ["sessions"],
    read: listRiddenSports,
  });
  const sports = SPORTS.filter(
    (item) => profile.sports.includes(item) || riddenSports.includes(item),
  );
  const sport = chosenSport && sports.includes(chosenSport) ? chosenSport : null;

  const query = useInfiniteQuery({
    queryKey: ["local", "sessionHistory", sport],
    queryFn: ({ pageParam }) => listHistoryPage(database, sport, pageParam),
    initialPageParam: FIRST_HISTORY_CURSOR,
    getNextPageParam: (page): HistoryCursor | undefined => page[HISTORY_PAGE_SIZE - 1],
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { tableNames: ["sessions", "attempts"] },
  });
  const { data, hasNextPage } = query;
  const items = useMemo(
    () => createItems(data?.pages.flat() ?? [], hasNextPage),
    [data, hasNextPage],
  );

  return {
    status: query.status,
    items,
    sports,
    sport,
    setSport,
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    reload: () => void query.refetch(),
  };
}
