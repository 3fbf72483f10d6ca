import type { CardAward } from "@spindrift/domain";
import { create } from "zustand";

import { useIsModalOpen } from "../../../components";

type RevealQueue = {
  /** The awards of each `revealCards` call, oldest first. */
  batches: (readonly CardAward[])[];
  /** The step of the first batch that is on screen. */
  stepIndex: number;
};

export const useRevealQueue = create<RevealQueue>(() => ({ batches: [], stepIndex: 0 }));

/** Shows the cards that a write dealt, then any level-up. Empty `awards` shows nothing. */
export function revealCards(awards: readonly CardAward[]): void {
  if (awards.length === 0) return;
  useRevealQueue.setState(({ batches }) => ({ batches: [...batches, awards] }));
}

/** False while a Modal is open, because the reveal would play unseen under it. */
export function useIsRevealing(): boolean {
  const isModalOpen = useIsModalOpen();
  return useRevealQueue(({ batches }) => batches.length > 0) && !isModalOpen;
}

export function advanceReveal(stepCount: number): void {
  useRevealQueue.setState(({ batches, stepIndex }) =>
    stepIndex + 1 < stepCount
      ? { stepIndex: stepIndex + 1 }
      : { batches: batches.slice(1), stepIndex: 0 },
  );
}

export function clearReveals(): void {
  useRevealQueue.setState(useRevealQueue.getInitialState());
}
