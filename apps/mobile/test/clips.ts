import type { Schemas } from "../src/api/types";
import { createErrorResponse } from "./fakeApi";
import type { TestPhone } from "./phone";

export const CLIP_TRICK_ID = "kite-back-roll";
export const OTHER_RIDER_ID = "0197a000-0000-7000-8000-0000000000aa";

export function buildClip(
  overrides: Partial<Schemas["PlayableClip"]> = {},
): Schemas["PlayableClip"] {
  return {
    id: "clip-1",
    trickId: CLIP_TRICK_ID,
    durationS: 45,
    createdAt: Date.UTC(2026, 5, 15),
    posterUrl: "/media/posters/clip-1?signature=a",
    videoUrl: "/media/videos/clip-1?signature=a",
    userId: OTHER_RIDER_ID,
    displayName: "Noa",
    avatarUrl: null,
    ...overrides,
  };
}

export type ClipServer = {
  clips: Schemas["PlayableClip"][];
  /** The state that the next uploaded file gets. */
  result: Omit<Schemas["UploadTarget"], "uploadUrl">;
};

/** Serves the clip routes from the returned object. */
export function serveClips(
  { api, userId }: TestPhone,
  clips: ClipServer["clips"] = [],
): ClipServer {
  const server: ClipServer = { clips, result: { status: "ready" } };
  const results = new Map<string, ClipServer["result"]>();
  const getId = (path: string): string => path.split("/")[2] ?? "";

  api.handle("GET /tricks/{trickId}/clips", () => ({ clips: server.clips, nextCursor: null }));
  api.handle("GET /riders/{userId}/clips", () => ({ clips: server.clips, nextCursor: null }));
  api.handle(
    "GET /clips/{id}",
    ({ path }) =>
      server.clips.find(({ id }) => id === getId(path)) ?? createErrorResponse(404, "not_found"),
  );
  api.handle("GET /me/clip-usage", () => ({ clipCount: server.clips.length, freeLimit: 10 }));
  api.handle("GET /blocks", () => ({ riders: [] }));
  api.handle("POST /clips", ({ body }) => {
    const { id } = body as { id: string };
    return { status: "uploading", ...results.get(id), uploadUrl: `/clips/${id}/video` };
  });
  api.handle("PUT /clips/{id}/video", ({ path }) => {
    results.set(getId(path), server.result);
    if (server.result.status === "ready")
      server.clips.unshift(buildClip({ id: getId(path), userId, displayName: "Me" }));
  });
  api.handle("DELETE /clips/{id}", ({ path }) => {
    const isPublic = server.clips.some(({ id }) => id === getId(path));
    if (isPublic) results.set(getId(path), { status: "deleted" });
    else results.delete(getId(path));
    server.clips = server.clips.filter(({ id }) => id !== getId(path));
  });
  return server;
}
