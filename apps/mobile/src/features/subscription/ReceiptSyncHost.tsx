import { skipToken, useQuery } from "@tanstack/react-query";

import { useAccount } from "../../account/AccountContext";
import { isRetryableError } from "../../api/apiError";
import { useProfile } from "../../hooks/riderData";
import { submitReceipt } from "./submitReceipt";
import { useStoreStatus } from "./useStoreStatus";

/**
 * Submits a receipt that the server has not seen: a renewal, an approved pending purchase, or one
 * whose first submission failed. It is a query so that it is retried on reconnecting.
 */
export function ReceiptSyncHost(): null {
  const account = useAccount();
  const { paidUntil } = useProfile();
  const { data: entitlement } = useStoreStatus();
  const isStoreAhead = entitlement?.isPaid && (entitlement.paidUntil ?? 0) > (paidUntil ?? 0);
  const receipt = isStoreAhead ? entitlement.receipt : null;

  useQuery({
    queryKey: ["subscription", "receipt", receipt],
    queryFn: receipt ? () => submitReceipt(account, receipt) : skipToken,
    retry: (_failureCount, error) => isRetryableError(error),
  });
  return null;
}
