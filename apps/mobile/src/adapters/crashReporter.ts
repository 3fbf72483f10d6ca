import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "../services/crashReporter";

/** Without a `dsn`, Sentry is not started and nothing leaves the phone. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  // Breadcrumbs record URLs and console output, which can hold coordinates and signed links.
  // Native ones bypass `beforeBreadcrumb`, so they are turned off altogether.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { reportError: (error) => void Sentry.captureException(error) };
}
