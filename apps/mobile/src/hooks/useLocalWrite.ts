import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useAccount } from "../account/AccountContext";
import { showToast } from "../components";
import type { Database } from "../db/database";
import { useServices } from "../services/ServicesContext";

/** Runs a repository write. A failure is reported and shown as a toast; see `useDialogWrite`. */
export function useLocalWrite<Input = void, Result = void>(
  write: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { crashReporter } = useServices();
  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    onError: (error) => {
      crashReporter.reportError(error);
      showToast(t("saveFailed"), { kind: "error" });
    },
  });
}
