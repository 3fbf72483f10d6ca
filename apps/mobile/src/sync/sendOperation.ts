import { type ApiClient, callApi } from "../api/client";
import type { Reader } from "../db/database";
import { listSessionAttempts } from "../repositories/attempts";
import { findSession } from "../repositories/sessions";
import { findStoredTrack } from "../repositories/tracks";
import type { Operation } from "./operation";

async function uploadSession(api: ApiClient, reader: Reader, sessionId: string): Promise<void> {
  const attempts = await listSessionAttempts(reader, sessionId);
  const track = await findStoredTrack(reader, sessionId);
  // Read last: if the session still exists, the reads above saw its rows too.
  const session = await findSession(reader, sessionId);
  if (!session || session.state === "recording") return;

  const { pointCount: _pointCount, state, ...fields } = session;
  const body = {
    ...fields,
    state,
    track: track ?? [],
    attempts: attempts.map(({ sessionId: _sessionId, ...attempt }) => attempt),
  };
  await callApi(api.POST("/sessions", { body }));
}

/** Every request is idempotent, so an entry whose reply was lost is simply sent again. */
export function sendOperation(
  api: ApiClient,
  reader: Reader,
  operation: Operation,
): Promise<unknown> {
  switch (operation.type) {
    case "updateProfile":
      return callApi(api.PUT("/me", { body: operation.changes }));
    case "saveMark": {
      const { trickId, ...body } = operation.mark;
      return callApi(api.PUT("/marks/{trickId}", { params: { path: { trickId } }, body }));
    }
    case "deleteMark":
      return callApi(
        api.DELETE("/marks/{trickId}", { params: { path: { trickId: operation.trickId } } }),
      );
    case "saveGoal": {
      const { sport, ...body } = operation.goal;
      return callApi(api.PUT("/goals/{sport}", { params: { path: { sport } }, body }));
    }
    case "deleteGoal":
      return callApi(
        api.DELETE("/goals/{sport}", { params: { path: { sport: operation.sport } } }),
      );
    case "saveSpot": {
      const { id, ...body } = operation.spot;
      return callApi(api.PUT("/spots/{id}", { params: { path: { id } }, body }));
    }
    case "deleteSpot":
      return callApi(api.DELETE("/spots/{id}", { params: { path: { id: operation.spotId } } }));
    case "savePlan": {
      const { id, ...body } = operation.plan;
      return callApi(api.PUT("/plans/{id}", { params: { path: { id } }, body }));
    }
    case "deletePlan":
      return callApi(api.DELETE("/plans/{id}", { params: { path: { id: operation.planId } } }));
    case "createSession":
      return uploadSession(api, reader, operation.sessionId);
    case "updateSession":
      return callApi(
        api.PATCH("/sessions/{id}", {
          params: { path: { id: operation.sessionId } },
          body: operation.changes,
        }),
      );
    case "deleteSession":
      return callApi(
        api.DELETE("/sessions/{id}", { params: { path: { id: operation.sessionId } } }),
      );
    case "saveAttempt": {
      const { id: attemptId, sessionId: id, ...body } = operation.attempt;
      return callApi(
        api.PUT("/sessions/{id}/attempts/{attemptId}", {
          params: { path: { id, attemptId } },
          body,
        }),
      );
    }
    case "deleteAttempt": {
      const path = { id: operation.sessionId, attemptId: operation.attemptId };
      return callApi(api.DELETE("/sessions/{id}/attempts/{attemptId}", { params: { path } }));
    }
  }
}
