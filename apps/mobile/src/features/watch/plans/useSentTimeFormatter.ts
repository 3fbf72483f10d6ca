import dayjs from "dayjs";

import { useNow } from "../../../hooks/useNow";

/** Formats as "09:12" today, and as "3 May" before. */
export function useSentTimeFormatter(): (sentAt: number) => string {
  const now = useNow();
  return (sentAt) => dayjs(sentAt).format(dayjs(sentAt).isSame(now, "day") ? "HH:mm" : "D MMM");
}
