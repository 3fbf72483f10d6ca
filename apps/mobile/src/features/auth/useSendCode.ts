import { type UseMutationResult, useMutation } from "@tanstack/react-query";

import { callApi, createApiClient } from "../../api/client";
import { useServices } from "../../services/ServicesContext";

/** Mails a code to the given address, which invalidates any earlier one. */
export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      callApi(createApiClient(services).POST("/auth/code", { body: { email } })),
  });
}
