import { findTrick } from "@spindrift/catalog";
import type { Attempt, CardAward } from "@spindrift/domain";
import type { ReactElement } from "react";

import { CardFan, TrickCard } from "../../components";

const MAX_CARD_COUNT = 3;
const ANGLE_STEP_DEG = 8;
const ARC_DROP_FRACTION = 0.07;

/** One card for each trick that `attempts` has a landing of. */
export function listLandedCards(attempts: readonly Attempt[]): CardAward[] {
  const landings = attempts.filter(({ result }) => result === "landed");
  const trickIds = new Set(landings.map(({ trickId }) => trickId));
  return [...trickIds].map((trickId) => ({ trickId, kind: "card" }));
}

type AwardFanProps = { cards: readonly CardAward[]; cardWidth: number; overlap: number };

/** The last three of `cards`, fanned out with the last one on top. */
export function AwardFan({ cards, cardWidth, overlap }: AwardFanProps): ReactElement {
  const visibleCards = cards.slice(-MAX_CARD_COUNT).flatMap(({ trickId, kind }) => {
    const trick = findTrick(trickId);
    if (!trick) return [];
    const state = kind === "gold" ? "mastered" : "landed";
    return <TrickCard key={`${kind}:${trickId}`} trick={trick} state={state} width={cardWidth} />;
  });
  return (
    <CardFan
      cards={visibleCards}
      overlap={overlap}
      angleStepDeg={ANGLE_STEP_DEG}
      arcDrop={cardWidth * ARC_DROP_FRACTION}
    />
  );
}
