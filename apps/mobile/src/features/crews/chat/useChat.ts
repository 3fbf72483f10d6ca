import { useIsFocused } from "@react-navigation/native";
import { getDeviceTimeZone } from "@spindrift/domain";
import { type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { useAccount } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import { describeError } from "../../../api/describeError";
import { showToast } from "../../../components";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useServices } from "../../../services/ServicesContext";
import { useBlockedRiders } from "../../moderation";
import { type Crew, updateCachedCrew } from "../crewList";
import { buildChatRows, type ChatRow } from "./chatRows";
import { getHistoryQuery, loadEarlierMessages, type Message } from "./history";
import { getPendingMessagesQuery } from "./pendingMessages";

export type EarlierMessages = { isLoading: boolean; hasFailed: boolean; load: () => void };

type Chat = {
  history: UseQueryResult<Message[]>;
  rows: ChatRow[];
  /** Null when the first message is loaded. */
  earlier: EarlierMessages | null;
};

/** While the chat is on screen, marks its messages as read and suppresses their notifications. */
function useReadState(
  { id: crewId, unreadCount, lastSequenceNumber }: Crew,
  loadedNumber = 0,
): void {
  const { api, queryClient } = useAccount();
  const { push } = useServices();
  const isFocused = useIsFocused();
  // After a failure the next list shows the messages as unread again, which repeats the request.
  const { mutate: markRead } = useMutation({
    mutationFn: (lastReadSequenceNumber: number) => {
      const request = { params: { path: { crewId } }, body: { lastReadSequenceNumber } };
      return callApi(api.PATCH("/crews/{crewId}/membership", request));
    },
  });

  useEffect(() => {
    if (!isFocused || unreadCount === 0 || loadedNumber < lastSequenceNumber) return;
    updateCachedCrew(queryClient, crewId, () => ({ unreadCount: 0 }));
    markRead(loadedNumber);
  }, [isFocused, unreadCount, loadedNumber, lastSequenceNumber, crewId, queryClient, markRead]);

  useEffect(() => {
    if (isFocused) return push.onReceive((notification) => notification.crewId !== crewId);
  }, [isFocused, push, crewId]);
}

export function useChat(crew: Crew): Chat {
  const account = useAccount();
  const history = useQuery(getHistoryQuery(account, crew.id));
  const pendingMessages = useLocalQuery(getPendingMessagesQuery(crew.id)).data;
  const blockedRiders = useBlockedRiders().data;
  const earlier = useMutation({
    mutationFn: (first: Message) => loadEarlierMessages(account, first),
    onError: (error) => showToast(describeError(error), { kind: "error" }),
  });
  useReadState(crew, history.data?.at(-1)?.sequenceNumber);

  const rows = useMemo(() => {
    // A chat that was closed during a block holds the rider's messages until its refetch.
    const blockedIds = new Set<string | null>(blockedRiders?.map(({ userId }) => userId));
    const messages = history.data?.filter(({ senderId }) => !blockedIds.has(senderId));
    return buildChatRows(messages ?? [], pendingMessages ?? [], getDeviceTimeZone());
  }, [history.data, pendingMessages, blockedRiders]);
  const first = history.data?.[0];
  if (!first || first.sequenceNumber === 1) return { history, rows, earlier: null };
  const load = (): void => {
    if (!earlier.isPending) earlier.mutate(first);
  };
  return {
    history,
    rows,
    earlier: { isLoading: earlier.isPending, hasFailed: earlier.isError, load },
  };
}
