import {
  createPastAttempts,
  findPastSessionError,
  getDeviceTimeZone,
  MINUTE_MS,
  type PastSession,
  type PastSessionError,
  type Sport,
  type TrickTally,
} from "@spindrift/domain";
import dayjs from "dayjs";
import { useState } from "react";

import { useProfile } from "../../../hooks/riderData";
import { useLocalWrite } from "../../../hooks/useLocalWrite";
import { useNow } from "../../../hooks/useNow";
import { importSession } from "../../../repositories/sessions";
import { useServices } from "../../../services/ServicesContext";
import { revealCards } from "../../bag";

const DEFAULT_DURATION_MIN = 90;

type PastSessionFields = {
  sport: Sport;
  startedAt: number;
  durationMin: number;
  spotId: string | null;
  /** Kept per sport, so that a look at another sport loses nothing. */
  talliesBySport: Partial<Record<Sport, TrickTally[]>>;
};

export type PastSessionForm = Omit<PastSessionFields, "talliesBySport"> & {
  tallies: TrickTally[];
  timeZone: string;
  now: number;
  error: PastSessionError | null;
  hasChanges: boolean;
  isSaving: boolean;
  changeFields: (changes: Partial<PastSessionFields>) => void;
  changeTallies: (tallies: TrickTally[]) => void;
  submitForm: (onSaved: (sessionId: string) => void) => void;
};

export function usePastSessionForm(): PastSessionForm {
  const { createId } = useServices();
  const profile = useProfile();
  const now = useNow();
  const [sessionId] = useState(createId);
  const [timeZone] = useState(getDeviceTimeZone);
  const [initialFields] = useState<PastSessionFields>(() => ({
    sport: profile.sports[0] ?? "kite",
    startedAt: dayjs(now).subtract(DEFAULT_DURATION_MIN, "minute").startOf("hour").valueOf(),
    durationMin: DEFAULT_DURATION_MIN,
    spotId: profile.homeSpotId,
    talliesBySport: {},
  }));
  const [fields, setFields] = useState(initialFields);

  const { sport, spotId, startedAt, durationMin, talliesBySport } = fields;
  const tallies = talliesBySport[sport] ?? [];
  const endedAt = startedAt + durationMin * MINUTE_MS;
  const pastSession: PastSession = { startedAt, endedAt, tallies };
  const error = findPastSessionError(pastSession, now);

  const save = useLocalWrite((database) =>
    importSession(
      database,
      {
        id: sessionId,
        sport,
        spotId,
        name: "",
        source: "manual",
        startedAt,
        endedAt,
        timeZone,
        conditions: null,
      },
      [],
      createPastAttempts(sessionId, pastSession, createId),
    ),
  );

  function changeFields(changes: Partial<PastSessionFields>): void {
    setFields((previous) => ({ ...previous, ...changes }));
  }

  return {
    ...fields,
    tallies,
    timeZone,
    now,
    error,
    hasChanges: fields !== initialFields,
    isSaving: save.isPending,
    changeFields,
    changeTallies: (changedTallies) =>
      changeFields({ talliesBySport: { ...talliesBySport, [sport]: changedTallies } }),
    submitForm: (onSaved) =>
      save.mutate(undefined, {
        onSuccess: (awards) => {
          onSaved(sessionId);
          revealCards(awards);
        },
      }),
  };
}
