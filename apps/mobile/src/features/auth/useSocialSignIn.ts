import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";

import { useAccountStore } from "../../account/AccountContext";
import { ApiError } from "../../api/apiError";
import { callApi, createApiClient } from "../../api/client";
import type { IdentityProvider } from "../../services/identity";
import { useServices } from "../../services/ServicesContext";

/** The providers that both the phone and the server support. Empty until the server has answered. */
export function useIdentityProviders(): IdentityProvider[] {
  const services = useServices();
  const { data = [] } = useQuery({
    queryKey: ["identityProviders"],
    queryFn: async () => {
      const [phoneProviders, { providers }] = await Promise.all([
        services.identity.listProviders(),
        callApi(createApiClient(services).GET("/auth/providers")),
      ]);
      return phoneProviders.filter((provider) => providers.includes(provider));
    },
    gcTime: 0,
  });
  return data;
}

/** A cancelled sign-in succeeds without signing in. */
export function useSocialSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const services = useServices();
  const { signIn } = useAccountStore();
  return useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const api = createApiClient(services);
      const { nonce } = await callApi(api.POST("/auth/nonce"));
      const authorization = await services.identity.requestAuthorization(provider, nonce);
      if (authorization === null) return;
      const { token, profile } = await callApi(
        api.POST("/auth/social", { body: { provider, ...authorization } }),
      );
      await signIn({ userId: profile.id, token });
    },
    onError: (error) => {
      if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
    },
  });
}
