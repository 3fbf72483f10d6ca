import { type ReactElement, useEffect } from "react";

import { useBag } from "../../../hooks/riderData";
import { RevealStepView } from "./RevealStepView";
import { advanceReveal, clearReveals, useIsRevealing, useRevealQueue } from "./revealQueue";
import { planRevealSteps } from "./revealSteps";

export function CardRevealHost(): ReactElement | null {
  const bag = useBag();
  const isRevealing = useIsRevealing();
  const { batches, stepIndex } = useRevealQueue();
  const [awards, ...laterBatches] = batches;
  const steps = awards ? planRevealSteps(awards, bag, laterBatches.flat()) : [];
  const step = steps[stepIndex];

  // A sign-out unmounts the host, and the next rider must not see these cards.
  useEffect(() => clearReveals, []);

  // A batch has no step when this release knows none of its tricks.
  useEffect(() => {
    if (awards && !step) advanceReveal(0);
  }, [awards, step]);

  if (!step || !isRevealing) return null;
  return (
    <RevealStepView
      key={`${awards?.[0]?.trickId} ${stepIndex}`}
      step={step}
      onContinue={() => advanceReveal(steps.length)}
    />
  );
}
