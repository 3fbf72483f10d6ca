import type { Attempt, Goal, Plan, Sport, Spot, TrickMark } from "@spindrift/domain";

import type { Change, ProfileChanges, SessionChanges } from "../api/types";

/** A write that waits in the outbox. It is stored as JSON, so its shape is a stored format. */
export type Operation =
  | { type: "updateProfile"; changes: ProfileChanges }
  | { type: "saveMark"; mark: TrickMark }
  | { type: "deleteMark"; trickId: string }
  | { type: "saveGoal"; goal: Goal }
  | { type: "deleteGoal"; sport: Sport }
  | { type: "saveSpot"; spot: Spot }
  | { type: "deleteSpot"; spotId: string }
  | { type: "savePlan"; plan: Plan }
  | { type: "deletePlan"; planId: string }
  // The request body is read when it is sent, so a refused session can be corrected and retried.
  | { type: "createSession"; sessionId: string }
  | { type: "updateSession"; sessionId: string; changes: SessionChanges }
  | { type: "deleteSession"; sessionId: string }
  | { type: "saveAttempt"; attempt: Attempt }
  | { type: "deleteAttempt"; sessionId: string; attemptId: string };

/** The unit of ordering and of failure. A session's aggregate includes its attempts. */
export type Aggregate = { kind: Exclude<Change["kind"], "attempt">; id: string };

export function getAggregateKey({ kind, id }: Aggregate): string {
  return kind === "profile" ? kind : `${kind}:${id}`;
}

export function getAggregate(operation: Operation): Aggregate {
  switch (operation.type) {
    case "updateProfile":
      return { kind: "profile", id: "" };
    case "saveMark":
      return { kind: "mark", id: operation.mark.trickId };
    case "deleteMark":
      return { kind: "mark", id: operation.trickId };
    case "saveGoal":
      return { kind: "goal", id: operation.goal.sport };
    case "deleteGoal":
      return { kind: "goal", id: operation.sport };
    case "saveSpot":
      return { kind: "spot", id: operation.spot.id };
    case "deleteSpot":
      return { kind: "spot", id: operation.spotId };
    case "savePlan":
      return { kind: "plan", id: operation.plan.id };
    case "deletePlan":
      return { kind: "plan", id: operation.planId };
    case "saveAttempt":
      return { kind: "session", id: operation.attempt.sessionId };
    case "createSession":
    case "updateSession":
    case "deleteSession":
    case "deleteAttempt":
      return { kind: "session", id: operation.sessionId };
  }
}
