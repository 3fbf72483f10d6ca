import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { expect, type Page, test } from "@playwright/test";

import { apiUrl } from "./environment";
import type { Rider } from "./riders";

/** Runs ffmpeg and returns the path of its output, a new file of the running test. */
export function runFfmpeg(extension: string, ffmpegArguments: string[]): string {
  const path = test.info().outputPath(`${randomUUID()}.${extension}`);
  execFileSync("ffmpeg", ["-v", "error", ...ffmpegArguments, path]);
  return path;
}

const H264_OPTIONS = ["-pix_fmt", "yuv420p", "-preset", "ultrafast"];

/** A small H.264 test pattern with a tone. */
export function createVideoFile(durationS: number): string {
  const picture = `testsrc=size=96x160:rate=4:duration=${durationS}`;
  const sound = `sine=sample_rate=8000:duration=${durationS}`;
  return runFfmpeg("mp4", [
    "-f",
    "lavfi",
    "-i",
    picture,
    "-f",
    "lavfi",
    "-i",
    sound,
    ...H264_OPTIONS,
  ]);
}

/** The dev server's drawn video. `scene` selects its colours. */
export async function fetchDemoVideo(scene: number): Promise<ArrayBuffer> {
  return (await fetch(`${apiUrl}/dev/video?scene=${scene}`)).arrayBuffer();
}

export async function putFile(rider: Rider, path: string, body: BodyInit): Promise<void> {
  const headers = { Authorization: `Bearer ${rider.token}` };
  expect((await fetch(`${apiUrl}${path}`, { method: "PUT", headers, body })).status).toBe(204);
}

/** Posts a clip through the API, and resolves with its id once it is ready. */
export async function publishClip(rider: Rider, trickId: string, video: BodyInit): Promise<string> {
  const id = randomUUID();
  const getStatus = async (): Promise<string | undefined> =>
    (await rider.api.POST("/clips", { body: { id, trickId } })).data?.status;
  await getStatus();
  await putFile(rider, `/clips/${id}/video`, video);
  await expect.poll(getStatus, { timeout: 60_000, intervals: [200] }).toBe("ready");
  return id;
}

export async function pickFile(page: Page, buttonName: string, path: string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles(path);
}

/** Starts on Trick detail and returns to it. */
export async function postClip(page: Page, path: string): Promise<void> {
  await page.getByRole("button", { name: "Add clip" }).click();
  await pickFile(page, "Choose a video", path);
  await page.getByRole("button", { name: "Post clip" }).click();
  await expect(page.getByRole("button", { name: "Post clip" })).toBeHidden();
}
