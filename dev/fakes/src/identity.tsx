import { Button } from "@spindrift/mobile/src/components";
import type { IdentityProvider, IdentityService } from "@spindrift/mobile/src/services/identity";
import type { Services } from "@spindrift/mobile/src/services/services";
import type { ReactElement } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

type IdentityState = {
  providers: IdentityProvider[];
  /** The provider account that the rider picks. */
  email: string;
  isEmailVerified: boolean;
  outcome: "approved" | "cancelled" | "failed";
};

export type FakeIdentity = IdentityService & { store: StoreApi<IdentityState> };

function AppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button variant="outline" label="Continue with Apple" onPress={onPress} />;
}

/** Skips the consent screen and has the development server's stand-in provider sign the token. */
export function createFakeIdentity({
  apiUrl,
  network,
}: Pick<Services, "apiUrl" | "network">): FakeIdentity {
  const store = createStore<IdentityState>(() => ({
    providers: ["apple", "google"],
    email: "free@spindrift.test",
    isEmailVerified: true,
    outcome: "approved",
  }));

  return {
    store,
    AppleButton,
    listProviders: async () => store.getState().providers,
    requestAuthorization: async (provider, nonce) => {
      const { email, isEmailVerified, outcome } = store.getState();
      if (outcome === "cancelled") return null;
      if (outcome === "failed")
        throw new Error(`Provider ${provider} failed: outcome is "failed".`);
      const claims = {
        sub: `${email}:${isEmailVerified}`,
        email,
        email_verified: isEmailVerified,
        nonce,
      };
      const request = new Request(`${apiUrl}/dev/id-tokens`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ provider, claims }),
      });
      const response = await network.fetch(request, { signal: AbortSignal.timeout(20_000) });
      return response.json();
    },
  };
}
