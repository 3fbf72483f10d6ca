import {
  type Attempt,
  type AttemptResult,
  type CardAward,
  MAX_ATTEMPT_COUNT,
} from "@spindrift/domain";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { deleteAttempt } from "../../../repositories/attempts";
import { useServices } from "../../../services/ServicesContext";
import { useRecorder } from "../useRecorder";

const AWARD_DURATION_MS = 4000;

type AttemptLog = {
  logAttempt: (trickId: string, result: AttemptResult) => void;
  undoAttempt: (attemptId: string) => void;
  /** The card that a landing has just dealt. */
  award: CardAward | null;
};

export function useAttemptLog(attempts: readonly Attempt[]): AttemptLog {
  const { t } = useTranslation("recording");
  const { haptics } = useServices();
  const recorder = useRecorder();
  const [award, setAward] = useState<CardAward | null>(null);

  useEffect(() => {
    if (!award) return;
    const timer = setTimeout(() => setAward(null), AWARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [award]);

  const logging = useLocalWrite(
    async (_, { trickId, result }: Pick<Attempt, "trickId" | "result">) => {
      const dealtAward = (await recorder.logAttempt(trickId, result)).at(-1);
      // After the write, so that a rider who is not looking feels only what was stored.
      haptics.play(result);
      if (!dealtAward) return;
      haptics.play("card");
      setAward(dealtAward);
    },
  );
  const undoing = useLocalWrite(deleteAttempt);

  return {
    award,
    logAttempt: (trickId, result) => {
      if (attempts.length < MAX_ATTEMPT_COUNT) logging.mutate({ trickId, result });
      else showToast(t("live.attemptLimit", { count: MAX_ATTEMPT_COUNT }), { kind: "error" });
    },
    undoAttempt: (attemptId) => {
      haptics.play("selection");
      setAward(null);
      undoing.mutate(attemptId);
    },
  };
}
