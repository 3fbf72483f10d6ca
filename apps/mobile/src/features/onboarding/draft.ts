import type { Position, Sport } from "@spindrift/domain";

import type { Profile } from "../../api/types";
import type { LocalQuery } from "../../db/localQuery";
import { findLocalValue } from "../../repositories/localValues";

export const STEP_NAMES = ["Sports", "LandedTricks", "HomeSpot"] as const;
export type StepName = (typeof STEP_NAMES)[number];

/** The answers so far. Each change is saved, so onboarding resumes after an interruption. */
export type OnboardingDraft = {
  stepName: StepName;
  displayName: string;
  sports: Sport[];
  trickIds: string[];
  /** Fixed in advance, so that finishing again after a failure adds no second spot. */
  spotId: string;
  spotName: string;
  spotPosition: Position | null;
};

export const DRAFT_NAME = "onboardingDraft";

/** What the server names an account until its rider does. */
const PLACEHOLDER_DISPLAY_NAME = "Rider";

export const draftQuery: LocalQuery<OnboardingDraft | null> = {
  key: [DRAFT_NAME],
  tableNames: ["local_values"],
  read: (reader) => findLocalValue(reader, DRAFT_NAME),
};

export function createDraft(profile: Profile, spotId: string): OnboardingDraft {
  return {
    stepName: "Sports",
    displayName: profile.displayName === PLACEHOLDER_DISPLAY_NAME ? "" : profile.displayName,
    sports: profile.sports,
    trickIds: [],
    spotId,
    spotName: "",
    spotPosition: null,
  };
}
