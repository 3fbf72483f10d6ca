import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAccount, useAccountStore } from "../../../account/AccountContext";
import { callApi } from "../../../api/client";
import type { PushDevice } from "../../../services/push";
import { useServices } from "../../../services/ServicesContext";
import { usePushPermission } from "./usePushPermission";

/** Keeps this phone's push token on the server while the rider is signed in. */
export function usePushDevice(): void {
  const { api } = useAccount();
  const { push, crashReporter } = useServices();
  const accountState = useAccountStore().state;
  const { permission } = usePushPermission();
  const [changedDevice, setChangedDevice] = useState<PushDevice | null>(null);

  // As a query, a failed registration is repeated on reconnecting and on foregrounding.
  useQuery({
    queryKey: ["pushDevice", changedDevice],
    queryFn: async () => {
      const device = changedDevice ?? (await push.registerDevice());
      await callApi(api.PUT("/push/device", { body: device }));
      return device;
    },
    enabled: permission === "granted",
    staleTime: Infinity,
  });

  useEffect(() => push.onTokenChange(setChangedDevice), [push]);

  useEffect(() => {
    if (permission !== "granted") return;
    // The server does not learn of an offline sign-out, so the token itself is invalidated. The
    // subscription outlives this hook, which unmounts before the sign-out completes.
    const unsubscribe = accountState.subscribe((state) => {
      if (state.status !== "signedOut") return;
      unsubscribe();
      push.unregisterDevice().catch(crashReporter.reportError);
    });
  }, [permission, accountState, push, crashReporter]);
}
