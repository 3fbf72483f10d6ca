import { type UseMutateFunction, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../account/AccountContext";
import { showToast } from "../components";
import type { Database } from "../db/database";
import { useServices } from "../services/ServicesContext";

type DialogWrite<Input, Result> = {
  mutate: UseMutateFunction<Result, Error, Input>;
  isPending: boolean;
  /** For the dialog's `error` prop. A new write or closing the dialog clears it. */
  errorMessage: string | null;
};

/**
 * Runs a repository write from a dialog. A failure is reported, and shown once: in `errorMessage`,
 * or as a toast if the dialog has closed. Omit `isOpen` for a dialog that is open while mounted.
 */
export function useDialogWrite<Input = void, Result = void>(
  write: (database: Database, input: Input) => Promise<Result>,
  isOpen = true,
): DialogWrite<Input, Result> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { crashReporter } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isOpenRef = useRef(isOpen);

  useEffect(() => {
    isOpenRef.current = isOpen;
    return () => {
      isOpenRef.current = false;
      setErrorMessage(null);
    };
  }, [isOpen]);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => write(database, input),
    onMutate: () => setErrorMessage(null),
    onError: (error) => {
      crashReporter.reportError(error);
      if (isOpenRef.current) setErrorMessage(t("saveFailed"));
      else showToast(t("saveFailed"), { kind: "error" });
    },
  });
  return { mutate, isPending, errorMessage };
}
