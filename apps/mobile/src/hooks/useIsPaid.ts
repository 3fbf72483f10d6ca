import { useProfile } from "./riderData";
import { useNow } from "./useNow";

/** Follows the clock, so a membership lapses on time without a connection. */
export function useIsPaid(): boolean {
  const { paidUntil } = useProfile();
  const now = useNow();
  return paidUntil !== null && paidUntil > now;
}
