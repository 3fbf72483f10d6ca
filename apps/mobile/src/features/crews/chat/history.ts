import { queryOptions } from "@tanstack/react-query";

import type { Account } from "../../../account/account";
import { callApi } from "../../../api/client";
import type { Schemas } from "../../../api/types";
import { getCrewKey, reloadQueries } from "../crewList";

export type Message = Schemas["Message"];

type HistoryAccess = Pick<Account, "api" | "queryClient">;
type HistoryQuery = ReturnType<typeof queryOptions<Message[], Error, Message[], string[]>>;

const CATCH_UP_PAGE_SIZE = 200;

export function getHistoryKey(crewId: string): string[] {
  return getCrewKey(crewId, "messages");
}

/**
 * A history is a run of consecutive sequence numbers. This extends it at both ends, and ignores
 * the `received` messages that would leave a gap. A hidden message never becomes visible again.
 */
export function mergeMessages(history: Message[], received: Message[]): Message[] {
  const messageByNumber = new Map(history.map((message) => [message.sequenceNumber, message]));
  for (const message of received) {
    const isHidden = messageByNumber.get(message.sequenceNumber)?.status === "hidden";
    if (!isHidden || message.status !== "visible")
      messageByNumber.set(message.sequenceNumber, message);
  }
  let firstNumber = (history[0] ?? received[0])?.sequenceNumber ?? 1;
  while (messageByNumber.has(firstNumber - 1)) firstNumber--;

  const merged: Message[] = [];
  for (let next = messageByNumber.get(firstNumber); next;) {
    merged.push(next);
    next = messageByNumber.get(next.sequenceNumber + 1);
  }
  return merged;
}

function fetchPage(
  { api }: HistoryAccess,
  crewId: string,
  query: { after?: number; before?: number; limit?: number },
): Promise<Schemas["MessagePage"]> {
  return callApi(api.GET("/crews/{crewId}/messages", { params: { path: { crewId }, query } }));
}

async function fetchMessagesAfter(
  access: HistoryAccess,
  crewId: string,
  after: number,
): Promise<Message[]> {
  const query = { after, limit: CATCH_UP_PAGE_SIZE };
  const { messages, hasMore } = await fetchPage(access, crewId, query);
  if (!hasMore) return messages;
  return [...messages, ...(await fetchMessagesAfter(access, crewId, after + messages.length))];
}

/**
 * A refetch reads the loaded messages again, which may have been hidden or blocked, and all later
 * ones. Foregrounding and reconnecting start none, because the socket's join leads to `resumeHistory`.
 */
export function getHistoryQuery(access: HistoryAccess, crewId: string): HistoryQuery {
  const queryKey = getHistoryKey(crewId);
  const getHistory = (): Message[] => access.queryClient.getQueryData(queryKey) ?? [];
  return queryOptions({
    queryKey,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    queryFn: async () => {
      const [first] = getHistory();
      const received = first
        ? await fetchMessagesAfter(access, crewId, first.sequenceNumber - 1)
        : (await fetchPage(access, crewId, {})).messages;
      return mergeMessages(getHistory(), received);
    },
  });
}

function addMessages({ queryClient }: HistoryAccess, crewId: string, received: Message[]): void {
  queryClient.setQueryData<Message[]>(
    getHistoryKey(crewId),
    (history) => history && mergeMessages(history, received),
  );
}

export async function loadEarlierMessages(
  access: HistoryAccess,
  { crewId, sequenceNumber }: Message,
): Promise<void> {
  const { messages } = await fetchPage(access, crewId, { before: sequenceNumber });
  addMessages(access, crewId, messages);
}

/**
 * Adds a live message to a chat that has been opened. An open chat first fetches any messages that
 * it skips, and a closed one leaves that to its next refetch.
 */
export async function appendMessage(access: HistoryAccess, message: Message): Promise<void> {
  const { crewId } = message;
  const query = access.queryClient.getQueryCache().find({ queryKey: getHistoryKey(crewId) });
  if (!query) return;
  const history = await access.queryClient.ensureQueryData(getHistoryQuery(access, crewId));
  const lastNumber = history.at(-1)?.sequenceNumber ?? 0;
  const hasGap = message.sequenceNumber > lastNumber + 1;
  if (hasGap && !query.isActive()) return;
  const received = hasGap ? await fetchMessagesAfter(access, crewId, lastNumber) : [message];
  const hasFailedRefetch = query.state.status === "error";
  addMessages(access, crewId, received);
  // Adding clears the error, but the refetch may have been for a message that is now hidden.
  if (hasFailedRefetch) await reloadQueries(access.queryClient, getHistoryKey(crewId));
}

/**
 * Catches up after a join. An open chat fetches only the messages after its last one, unless
 * `redactionCount` shows that a loaded message may have been hidden or lost its sender.
 */
export async function resumeHistory(
  access: HistoryAccess,
  { crewId, redactionCount }: Schemas["JoinedEvent"],
): Promise<void> {
  const { queryClient } = access;
  const queryKey = getHistoryKey(crewId);
  const countKey = getCrewKey(crewId, "redactionCount");
  const query = queryClient.getQueryCache().find<Message[]>({ queryKey });
  const isSettled = query?.state.status === "success" && query.state.fetchStatus === "idle";
  if (!isSettled || queryClient.getQueryData(countKey) !== redactionCount) {
    await reloadQueries(queryClient, queryKey);
    if (!query?.state.error) queryClient.setQueryData(countKey, redactionCount);
  } else if (query.isActive()) {
    const lastNumber = query.state.data?.at(-1)?.sequenceNumber ?? 0;
    addMessages(access, crewId, await fetchMessagesAfter(access, crewId, lastNumber));
  }
}

export function hideMessage(access: HistoryAccess, crewId: string, messageId: string): void {
  const history = access.queryClient.getQueryData<Message[]>(getHistoryKey(crewId));
  const message = history?.find(({ id, status }) => id === messageId && status === "visible");
  if (message) addMessages(access, crewId, [{ ...message, status: "hidden", text: "" }]);
}
