import type { Account } from "../../account/account";
import { findLocalValue, saveLocalValue } from "../../repositories/localValues";
import { getHistoryKey, type Message } from "./chat/history";
import { CREW_LIST_KEY, CREWS_KEY, type Crew } from "./crewList";

const VALUE_NAME = "crews";
const SAVE_DELAY_MS = 500;
const SAVED_MESSAGE_COUNT = 50;

type OfflineCopy = { crew: Crew; messages?: Message[] }[];

/** Fills the queries that have no data yet, as stale, so chats open after a launch without a connection. */
export async function restoreOfflineCopy({ database, queryClient }: Account): Promise<void> {
  const copy = await findLocalValue<OfflineCopy>(database, VALUE_NAME);
  if (!copy) return;
  const restoreQuery = (key: readonly string[], data: unknown): void => {
    if (!queryClient.getQueryData(key)) queryClient.setQueryData(key, data, { updatedAt: 0 });
  };
  for (const { crew, messages } of copy) restoreQuery(getHistoryKey(crew.id), messages);
  restoreQuery(
    CREW_LIST_KEY,
    copy.map(({ crew }) => crew),
  );
}

/** Saves the crews and their latest messages after each change. Returns the stop function. */
export function startSavingOfflineCopy(
  { database, queryClient }: Account,
  onError: (error: unknown) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCopy(): void {
    timer = undefined;
    const copy = queryClient.getQueryData<Crew[]>(CREW_LIST_KEY)?.map((crew) => ({
      crew,
      messages: queryClient
        .getQueryData<Message[]>(getHistoryKey(crew.id))
        ?.slice(-SAVED_MESSAGE_COUNT),
    }));
    if (copy) saveLocalValue(database, VALUE_NAME, copy satisfies OfflineCopy).catch(onError);
  }

  // The default would drop a restored chat that is not opened within five minutes.
  queryClient.setQueryDefaults(CREWS_KEY, { gcTime: Infinity });
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (hasNewData && event.query.queryKey[0] === CREWS_KEY[0])
      timer ??= setTimeout(saveCopy, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
