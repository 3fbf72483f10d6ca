import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountStore } from "../../account/AccountContext";
import { getErrorCode } from "../../api/apiError";
import { callApi, createApiClient } from "../../api/client";
import { showToast } from "../../components";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../services/ServicesContext";
import { describeSignInError } from "./describeSignInError";
import { CODE_LENGTH, parseCode } from "./signInInput";
import { useSendCode } from "./useSendCode";

const RESEND_DELAY_S = 30;

type CodeEntry = {
  code: string;
  error: string | null;
  /** The mailed code has expired or is locked, so only a new one can sign the rider in. */
  needsNewCode: boolean;
  resendDelayS: number;
  isVerifying: boolean;
  isResending: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
};

export function useCodeEntry(email: string): CodeEntry {
  const { t } = useTranslation("auth");
  const services = useServices();
  const { signIn } = useAccountStore();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [sentAt, setSentAt] = useState(services.clock.getTime);
  const elapsedS = Math.max(0, Math.floor((useNow(1000) - sentAt) / 1000));

  const sendCode = useSendCode();
  const verifyCode = useMutation({
    mutationFn: (value: string) =>
      callApi(createApiClient(services).POST("/auth/verify", { body: { email, code: value } })),
    onMutate: () => setError(null),
    onSuccess: ({ token, profile }) => signIn({ userId: profile.id, token }),
    onError: (cause) => {
      setError(describeSignInError(cause));
      // After any other failure the digits may be right, so they stay for a retry.
      if (getErrorCode(cause) === "invalid_code") setCode("");
    },
  });
  const errorCode = getErrorCode(verifyCode.error);

  function changeCode(text: string): void {
    const nextCode = parseCode(text, code);
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate(nextCode);
  }

  function submitCode(): void {
    if (code.length === CODE_LENGTH) verifyCode.mutate(code);
    else setError(t("code.incomplete"));
  }

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess: () => {
        verifyCode.reset();
        setCode("");
        setError(null);
        setSentAt(services.clock.getTime());
        showToast(t("code.resent"));
      },
      onError: (cause) => setError(describeSignInError(cause)),
    });
  }

  return {
    code,
    error,
    needsNewCode: errorCode === "code_expired" || errorCode === "too_many_attempts",
    resendDelayS: Math.max(0, RESEND_DELAY_S - elapsedS),
    isVerifying: verifyCode.isPending,
    isResending: sendCode.isPending,
    changeCode,
    submitCode,
    resendCode,
  };
}
