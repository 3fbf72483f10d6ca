import { useMutation } from "@tanstack/react-query";

import { useServices } from "../../services/ServicesContext";
import { useRecorder } from "./useRecorder";

type FinishSession = {
  endSession: () => void;
  discardSession: () => void;
  clearFailure: () => void;
  isBusy: boolean;
  hasFailed: boolean;
};

/** `onFinished` gets the ended session's id, or null after a discard. */
export function useFinishSession(onFinished: (sessionId: string | null) => void): FinishSession {
  const recorder = useRecorder();
  const { crashReporter } = useServices();
  const { mutate, reset, isPending, isError } = useMutation({
    mutationFn: async (action: "end" | "discard") => {
      if (action === "end") return (await recorder.endSession()).id;
      await recorder.discardSession();
      return null;
    },
    onSuccess: (sessionId) => onFinished(sessionId),
    onError: (error) => crashReporter.reportError(error),
  });
  return {
    endSession: () => mutate("end"),
    discardSession: () => mutate("discard"),
    clearFailure: reset,
    isBusy: isPending,
    hasFailed: isError,
  };
}
