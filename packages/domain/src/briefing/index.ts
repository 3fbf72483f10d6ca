export * from "./briefing";
export type { FirstTrick } from "./firstTrick";
export {
  type GoalStep,
  NEAR_GOLD_LAND_COUNT,
  type NearGoldTrick,
  type RecentAttempts,
} from "./focus";
