import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../services/ServicesContext";
import { findLocationProblem } from "./locationProblem";
import { SessionWarning } from "./SessionWarning";
import { useLocationPermission } from "./useLocationPermission";

/** Says what the location settings cost a session, and offers the way to change them. */
export function LocationWarning({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation("recording");
  const { location, crashReporter } = useServices();
  const { permission, refresh } = useLocationPermission();
  const problem = permission && findLocationProblem(permission);
  if (!problem) return null;

  // The Settings app lists a permission only after the app has requested it.
  const canPrompt = problem === "denied" && permission.foreground === "undetermined";
  const changePermission = canPrompt ? location.requestForegroundPermission : location.openSettings;
  return (
    <SessionWarning
      kind="warning"
      problem={problem}
      isCompact={isCompact}
      action={{
        label: t(canPrompt ? "warning.allow" : "warning.settings"),
        onPress: () => void changePermission().then(refresh, crashReporter.reportError),
      }}
    />
  );
}
