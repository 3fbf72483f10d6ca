import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { LocationWarning } from "../LocationWarning";
import { SessionWarning } from "../SessionWarning";
import { useRecorder } from "../useRecorder";

/** The most serious problem of the running session, if it has one. */
export function LiveWarning({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const { hasSaveFailed, hasTrackingFailed } = useStore(recorder.sensors.state);
  if (hasSaveFailed)
    return <SessionWarning kind="error" problem="saveFailed" isCompact={isCompact} />;
  if (!hasTrackingFailed) return <LocationWarning isCompact={isCompact} />;
  return (
    <SessionWarning
      kind="error"
      problem="trackingFailed"
      isCompact={isCompact}
      action={{ label: t("action.retry"), onPress: () => void recorder.resumeSession() }}
    />
  );
}
