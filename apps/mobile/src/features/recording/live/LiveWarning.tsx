import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../../../components";
import { LocationWarning } from "../LocationWarning";
import { useRecorder } from "../useRecorder";

/** The most serious problem of the running session, if it has one. */
export function LiveWarning(): ReactElement {
  const { t } = useTranslation(["recording", "shared"]);
  const recorder = useRecorder();
  const { hasSaveFailed, hasTrackingFailed } = useStore(recorder.sensors.state);
  if (hasSaveFailed) return <Banner kind="error" message={t("warning.saveFailed")} />;
  if (!hasTrackingFailed) return <LocationWarning />;
  return (
    <Banner
      kind="error"
      message={t("warning.trackingFailed")}
      action={{ label: t("shared:action.retry"), onPress: () => void recorder.resumeSession() }}
    />
  );
}
