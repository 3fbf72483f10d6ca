import type { Sport } from "@spindrift/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useAccount } from "../../../account/AccountContext";
import { useServices } from "../../../services/ServicesContext";
import { findSessionContext, locateRecordingSession } from "../../conditions";
import { useRecorder } from "../useRecorder";

/** Android keeps reporting a declined background permission as one that can be requested. */
const BACKGROUND_EXPLAINED_KEY = "isBackgroundLocationExplained";

export type PermissionStep = "foreground" | "background";

type StartSession = {
  start: () => void;
  /** The permission whose explanation is showing. */
  permissionStep: PermissionStep | null;
  requestPermission: () => void;
  skipPermission: () => void;
  cancel: () => void;
  isBusy: boolean;
  hasFailed: boolean;
};

/** Explains and requests each missing permission, then starts recording whatever the answers. */
export function useStartSession(sport: Sport): StartSession {
  const { clock, location, preferences, crashReporter } = useServices();
  const { userId, api, database } = useAccount();
  const recorder = useRecorder();
  const [permissionStep, setPermissionStep] = useState<PermissionStep | null>(null);
  const {
    mutate: runStep,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (step: () => Promise<void>) => {
      setPermissionStep(null);
      return step();
    },
    onError: (error) => crashReporter.reportError(error),
  });

  async function startRecording(): Promise<void> {
    // A first fix can take seconds, so the session starts at the home spot and is corrected later.
    const context = await findSessionContext(database, { position: null, at: clock.getTime() });
    await recorder.startSession(userId, { sport, ...context });
    location
      .getCurrentPosition()
      .then((position) =>
        position ? locateRecordingSession({ api, database }, position) : undefined,
      )
      .catch(crashReporter.reportError);
  }

  async function checkForeground(): Promise<void> {
    const { foreground } = await location.getPermission();
    if (foreground === "undetermined") setPermissionStep("foreground");
    else await checkBackground();
  }

  async function checkBackground(): Promise<void> {
    const { foreground, background } = await location.getPermission();
    const canRequest = foreground === "granted" && background === "undetermined";
    if (!canRequest || (await preferences.getItem(BACKGROUND_EXPLAINED_KEY)))
      return startRecording();
    await preferences.setItem(BACKGROUND_EXPLAINED_KEY, "true");
    setPermissionStep("background");
  }

  function requestPermission(): Promise<void> {
    return permissionStep === "foreground"
      ? location.requestForegroundPermission().then(checkBackground)
      : location.requestBackgroundPermission().then(startRecording);
  }

  return {
    start: () => runStep(checkForeground),
    permissionStep,
    requestPermission: () => runStep(requestPermission),
    skipPermission: () => runStep(startRecording),
    cancel: () => setPermissionStep(null),
    isBusy: isPending,
    hasFailed: isError,
  };
}
