import { findTrick } from "@spindrift/catalog";
import type { CardAward, Spot, Trick } from "@spindrift/domain";

import type { Database } from "../../db/database";
import { markTricksLanded } from "../../repositories/bag";
import { deleteLocalValue } from "../../repositories/localValues";
import { updateProfile } from "../../repositories/profile";
import { saveSpot } from "../../repositories/spots";
import { DRAFT_NAME, type OnboardingDraft } from "./draft";

/** Omits tricks of a sport that the rider went back and deselected. */
export function listTickedTricks({ trickIds, sports }: OnboardingDraft): Trick[] {
  return trickIds
    .flatMap((id) => findTrick(id) ?? [])
    .filter((trick) => sports.includes(trick.sport));
}

export type OnboardingResult = {
  draft: OnboardingDraft;
  homeSpot: Spot | null;
  completedAt: number;
};

/** Each write is idempotent and `isOnboarded` is set after the others, so a failure can be retried. */
export async function completeOnboarding(
  database: Database,
  { draft, homeSpot, completedAt }: OnboardingResult,
): Promise<CardAward[]> {
  if (homeSpot) await saveSpot(database, homeSpot, { isHome: true });
  const awards = await markTricksLanded(
    database,
    listTickedTricks(draft).map(({ id }) => ({
      trickId: id,
      source: "onboarding",
      markedAt: completedAt,
    })),
  );
  await updateProfile(database, {
    displayName: draft.displayName,
    sports: draft.sports,
    isOnboarded: true,
  });
  await deleteLocalValue(database, DRAFT_NAME);
  return awards;
}
