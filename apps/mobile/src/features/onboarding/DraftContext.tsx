import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";

import { useLocalWrite } from "../../hooks/useLocalWrite";
import { saveLocalValue } from "../../repositories/localValues";
import { DRAFT_NAME, type OnboardingDraft } from "./draft";

type DraftState = {
  draft: OnboardingDraft;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
};

const DraftContext = createContext<DraftState | null>(null);

export function DraftProvider({
  initialDraft,
  children,
}: {
  initialDraft: OnboardingDraft;
  children: ReactNode;
}): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const { mutate: saveDraft } = useLocalWrite((database, value: OnboardingDraft) =>
    saveLocalValue(database, DRAFT_NAME, value),
  );
  useEffect(() => saveDraft(draft), [draft, saveDraft]);

  function updateDraft(changes: Partial<OnboardingDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  return <DraftContext value={{ draft, updateDraft }}>{children}</DraftContext>;
}

export function useDraft(): DraftState {
  const state = use(DraftContext);
  if (!state) throw new Error("useDraft was called outside DraftProvider.");
  return state;
}
