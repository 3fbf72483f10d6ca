import type { QueryKey } from "@tanstack/react-query";

import type { Account } from "../../../account/account";
import { callApi } from "../../../api/client";
import type { Services } from "../../../services/services";
import {
  CREW_LIST_KEY,
  CREWS_KEY,
  getCrewKey,
  getMessageChanges,
  isListBehind,
  reloadQueries,
  updateCachedCrew,
} from "../crewList";
import { type ServerEvent, startConnection } from "./connection";
import { appendMessage, getHistoryKey, hideMessage, type Message, resumeHistory } from "./history";
import { startMessageQueue } from "./messageQueue";
import type { PendingMessage } from "./pendingMessages";

/** Connects the socket and the message queue to the cached crews and chats. Returns the stop function. */
export function startChat(account: Account, services: Services, crewIds: string[]): () => void {
  const { api, queryClient } = account;

  const startReload = (queryKey: QueryKey): void => void reloadQueries(queryClient, queryKey);

  async function receiveMessage(message: Message): Promise<void> {
    const needsListReload = isListBehind(queryClient, message);
    updateCachedCrew(queryClient, message.crewId, (crew) =>
      getMessageChanges(crew, message, account.userId),
    );
    if (needsListReload) startReload(CREW_LIST_KEY);
    // If the catch-up fails, the reload retries it and the chat shows the error.
    await appendMessage(account, message).catch(() => startReload(getHistoryKey(message.crewId)));
  }

  function handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case "joined":
        resumeHistory(account, event).catch(() => startReload(getHistoryKey(event.crewId)));
        if (event.crewId === crewIds.at(-1)) startReload(CREW_LIST_KEY);
        break;
      case "message:new":
        void receiveMessage(event.message);
        break;
      case "message:hidden":
        hideMessage(account, event.crewId, event.messageId);
        startReload(CREW_LIST_KEY);
        // A fetch in flight may still return the message's text.
        startReload(getHistoryKey(event.crewId));
        break;
      case "crew:changed":
      case "error":
        startReload(CREW_LIST_KEY);
        startReload(getCrewKey(event.crewId));
        break;
    }
  }

  const connection = startConnection({
    crewIds,
    openSocket: (listeners) =>
      services.socket.openSocket({
        ...listeners,
        url: `${services.apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/socket`,
        token: account.getToken(),
      }),
    onEvent: handleEvent,
    // HTTP reports a revoked token, and keeps the chats current until a socket opens.
    onConnectFailed: () => void queryClient.invalidateQueries({ queryKey: CREWS_KEY }),
  });

  function putMessage({ id: messageId, crewId, text }: PendingMessage): Promise<Message> {
    const request = { params: { path: { crewId, messageId } }, body: { text } };
    return callApi(api.PUT("/crews/{crewId}/messages/{messageId}", request));
  }

  const stopQueue = startMessageQueue(
    account.database,
    async (pending) => {
      const sendMessage = connection.isOpen() ? connection.sendMessage : putMessage;
      await receiveMessage(await sendMessage(pending));
    },
    services.crashReporter.reportError,
  );

  return () => {
    stopQueue();
    connection.stop();
  };
}
