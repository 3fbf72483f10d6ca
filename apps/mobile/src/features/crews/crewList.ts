import {
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
  useQuery,
} from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import { callApi } from "../../api/client";
import type { Schemas } from "../../api/types";

export type Crew = Schemas["CrewSummary"];

/** The prefix of every query about crews. */
export const CREWS_KEY = ["crews"] as const;
export const CREW_LIST_KEY = [...CREWS_KEY, "list"] as const;

const MAX_UNREAD_COUNT = 99;

export function getCrewKey(crewId: string, ...parts: string[]): string[] {
  return [...CREWS_KEY, crewId, ...parts];
}

export function useCrews(): UseQueryResult<Crew[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: CREW_LIST_KEY,
    queryFn: async () => (await callApi(api.GET("/crews"))).crews,
  });
}

/** Invalidation alone would accept a first fetch that started before the change. It never rejects. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function updateCachedCrew(
  queryClient: QueryClient,
  crewId: string,
  getChanges: (crew: Crew) => Partial<Crew>,
): void {
  queryClient.setQueryData<Crew[]>(CREW_LIST_KEY, (crews) =>
    crews?.map((crew) => (crew.id === crewId ? { ...crew, ...getChanges(crew) } : crew)),
  );
}

/** How a new message changes its crew's row. A message that the row already counts changes nothing. */
export function getMessageChanges(
  crew: Crew,
  { sequenceNumber, status, senderId, senderName, text, sentAt }: Schemas["Message"],
  userId: string,
): Partial<Crew> {
  if (sequenceNumber <= crew.lastSequenceNumber) return {};
  if (status !== "visible") return { lastSequenceNumber: sequenceNumber };
  return {
    lastSequenceNumber: sequenceNumber,
    lastMessage: { senderId, senderName, text, sentAt },
    unreadCount: crew.unreadCount + (senderId === userId ? 0 : 1),
  };
}

/** True if the cached list lacks an earlier message, or a response in flight may lack this one. */
export function isListBehind(
  queryClient: QueryClient,
  { crewId, sequenceNumber }: Schemas["Message"],
): boolean {
  const list = queryClient.getQueryState<Crew[]>(CREW_LIST_KEY);
  const lastNumber = list?.data?.find(({ id }) => id === crewId)?.lastSequenceNumber ?? 0;
  return list?.fetchStatus === "fetching" || sequenceNumber > lastNumber + 1;
}

export function getActivityTime(crew: Crew): number {
  return crew.lastMessage?.sentAt ?? crew.joinedAt;
}

export function formatUnreadCount(count: number): string {
  return count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : String(count);
}

/** The tab's badge: the unread messages of crews that are not muted. */
export function useUnreadLabel(): string | undefined {
  const crews = useCrews().data ?? [];
  const count = crews.reduce((sum, crew) => sum + (crew.isMuted ? 0 : crew.unreadCount), 0);
  return count > 0 ? formatUnreadCount(count) : undefined;
}
