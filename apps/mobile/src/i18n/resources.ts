import { accountStrings } from "../account/strings";
import { analyticsStrings } from "../features/analytics/strings";
import { authStrings } from "../features/auth/strings";
import { bagStrings } from "../features/bag/strings";
import { briefingStrings } from "../features/briefing/strings";
import { clipsStrings } from "../features/clips/strings";
import { conditionsStrings } from "../features/conditions/strings";
import { crewsStrings } from "../features/crews/strings";
import { homeStrings } from "../features/home/strings";
import { moderationStrings } from "../features/moderation/strings";
import { onboardingStrings } from "../features/onboarding/strings";
import { plannerStrings } from "../features/planner/strings";
import { profileStrings } from "../features/profile/strings";
import { recordingStrings } from "../features/recording/strings";
import { sessionsStrings } from "../features/sessions/strings";
import { settingsStrings } from "../features/settings/strings";
import { spotsStrings } from "../features/spots/strings";
import { subscriptionStrings } from "../features/subscription/strings";
import { tricksStrings } from "../features/tricks/strings";
import { watchStrings } from "../features/watch/strings";
import { sharedStrings } from "./sharedStrings";

export const english = {
  shared: sharedStrings,
  account: accountStrings,
  analytics: analyticsStrings,
  auth: authStrings,
  bag: bagStrings,
  briefing: briefingStrings,
  clips: clipsStrings,
  conditions: conditionsStrings,
  crews: crewsStrings,
  home: homeStrings,
  moderation: moderationStrings,
  onboarding: onboardingStrings,
  planner: plannerStrings,
  profile: profileStrings,
  recording: recordingStrings,
  sessions: sessionsStrings,
  settings: settingsStrings,
  spots: spotsStrings,
  subscription: subscriptionStrings,
  tricks: tricksStrings,
  watch: watchStrings,
} as const;
