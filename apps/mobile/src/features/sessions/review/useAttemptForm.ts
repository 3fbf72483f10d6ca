import {
  type Attempt,
  type AttemptResult,
  findRoutePointAt,
  type RoutePoint,
  resolveAttemptTime,
  type Session,
} from "@spindrift/domain";
import { useState } from "react";

import { useDialogWrite } from "../../../hooks/useDialogWrite";
import { saveAttempt } from "../../../repositories/attempts";
import { useServices } from "../../../services/ServicesContext";
import { revealCards } from "../../bag";

export type AttemptFormOptions = {
  session: Session;
  /** Null adds an attempt. */
  attempt: Attempt | null;
  /** Undefined until the track has loaded. */
  route: readonly RoutePoint[] | undefined;
  onClose: () => void;
};

type AttemptFields = { trickId: string | null; result: AttemptResult; pickedTime: number };

export type AttemptForm = AttemptFields & {
  isTrickMissing: boolean;
  isTimeOutside: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  changeFields: (changes: Partial<AttemptFields>) => void;
  submitForm: () => void;
};

export function useAttemptForm({
  session,
  attempt,
  route = [],
  onClose,
}: AttemptFormOptions): AttemptForm {
  const { createId } = useServices();
  const save = useDialogWrite(saveAttempt);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [fields, setFields] = useState<AttemptFields>({
    trickId: attempt?.trickId ?? null,
    result: attempt?.result ?? "landed",
    pickedTime: attempt?.at ?? Math.round((session.startedAt + session.endedAt) / 2),
  });

  const { trickId, result, pickedTime } = fields;
  const isTimeUnchanged = attempt?.at === pickedTime;
  const at = isTimeUnchanged ? pickedTime : resolveAttemptTime(session, pickedTime);

  function submitForm(): void {
    setIsSubmitted(true);
    if (trickId === null || at === null) return;
    if (isTimeUnchanged && attempt.trickId === trickId && attempt.result === result) {
      onClose();
      return;
    }
    const position = isTimeUnchanged ? attempt : findRoutePointAt(route, at);
    const changedAttempt: Attempt = {
      id: attempt?.id ?? createId(),
      sessionId: session.id,
      trickId,
      result,
      at,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      edited: true,
    };
    save.mutate(changedAttempt, {
      onSuccess: (awards) => {
        onClose();
        revealCards(awards);
      },
    });
  }

  return {
    ...fields,
    isTrickMissing: isSubmitted && trickId === null,
    isTimeOutside: at === null,
    isBusy: save.isPending,
    errorMessage: save.errorMessage,
    changeFields: (changes) => setFields((previous) => ({ ...previous, ...changes })),
    submitForm,
  };
}
