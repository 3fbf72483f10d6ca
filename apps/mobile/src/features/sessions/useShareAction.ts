import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import { useServices } from "../../services/ServicesContext";

/** Runs `share`, which ends in the system share sheet, and reports a failure. */
export function useShareAction(share: () => Promise<void>): UseMutationResult<void, Error, void> {
  const { crashReporter } = useServices();
  return useMutation({ mutationFn: share, onError: (error) => crashReporter.reportError(error) });
}
