import type { CrashReporter } from "@spindrift/mobile/src/services/crashReporter";

export type FakeCrashReporter = CrashReporter & { reportedErrors: unknown[] };

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error) => void reportedErrors.push(error) };
}
