import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useServices } from "../../services/ServicesContext";
import type { Entitlement } from "../../services/subscription";

/** Asks the store again whenever the app returns to the foreground. */
export function useStoreStatus(): UseQueryResult<Entitlement> {
  const { subscription } = useServices();
  return useQuery({ queryKey: ["subscription", "status"], queryFn: subscription.getStatus });
}
