import type {
  NavigationContainerRefWithCurrent,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Sport } from "@spindrift/domain";

export type TabParams = {
  Home: undefined;
  Tricks: { sport?: Sport; focusTrickId?: string; view?: "path" | "decks" } | undefined;
  Bag: undefined;
  Sessions: undefined;
  Crews: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  TrickDetail: { trickId: string };
  TrickSearch: { sport?: Sport } | undefined;
  Deck: { deckId: string };
  GoalPath: { sport: Sport };

  StartSession: { sport?: Sport; firstTrickId?: string } | undefined;
  LiveSession: { firstTrickId?: string } | undefined;
  HeartRateSensor: undefined;
  SessionReview: { sessionId: string };
  ShareSession: { sessionId: string };
  LogPastSession: undefined;

  WatchPairing: undefined;
  Subscription: undefined;

  Settings: undefined;
  SyncStatus: undefined;
  Privacy: undefined;
  Licences: undefined;
  DeleteAccount: undefined;

  /** Without `spotId`, the active spot. */
  Conditions: { spotId?: string } | undefined;
  Spots: undefined;
  SpotEditor: { spotId?: string; lat?: number; lon?: number } | undefined;
  Planner: { planId?: string; sport?: Sport } | undefined;
  SavedPlans: undefined;

  Crew: { crewId: string; tab?: "chat" | "leaderboard" | "members" };
  JoinCrew: { code?: string } | undefined;
  BlockedRiders: undefined;

  /** Without `userId`, the signed-in rider. */
  Profile: { userId?: string } | undefined;
  AddClip: { trickId: string };
  ClipGallery: { trickId: string } | { userId: string };
  ClipPlayer: { clipId: string };

  Briefing: undefined;
  Analytics: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type RootNavigationRef = NavigationContainerRefWithCurrent<RootStackParams>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
