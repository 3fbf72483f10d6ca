import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { PushPermission } from "../../../services/push";
import { useServices } from "../../../services/ServicesContext";

const PERMISSION_KEY = ["pushPermission"];

type PushPermissionControls = {
  /** Undefined until it has been read. It is read again when the app returns to the foreground. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt, or its settings after a refusal. */
  enablePush: () => void;
};

export function usePushPermission(): PushPermissionControls {
  const { push, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const permission = useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission }).data;
  const request = useMutation({
    mutationFn: async () => {
      if (permission === "denied") await push.openSettings();
      else await push.requestPermission();
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
    onError: (error) => crashReporter.reportError(error),
  });
  return { permission, enablePush: () => request.mutate() };
}
