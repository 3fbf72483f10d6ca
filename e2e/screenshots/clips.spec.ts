import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import {
  createVideoFile,
  fetchDemoVideo,
  pickFile,
  publishClip,
  putFile,
  runFfmpeg,
} from "../support/clips";
import { apiUrl } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { navigateTo, openTab, setConnected } from "../support/phone";
import { holdThenFailRequests } from "../support/requests";
import { createRider } from "../support/riders";
import { captureScreen } from "../support/screenshots";

const trickId = "kite-front-roll";
const TOAST_DURATION_MS = 6_500;

async function createDemoVideoFile(scene: number): Promise<string> {
  const path = test.info().outputPath(`scene-${scene}.mp4`);
  writeFileSync(path, new Uint8Array(await fetchDemoVideo(scene)));
  return path;
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click();
}

function setStalls(
  page: Page,
  stalls: { isCompressionStalled?: boolean; isUploadStalled?: boolean },
): Promise<void> {
  return page.evaluate((state) => window.spindrift.media.store.setState(state), stalls);
}

/** Waits for `text`, scrolls to it, and captures the screen. */
async function captureText(
  page: Page,
  text: string | RegExp,
  screenName: string,
  stateName: string,
): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  await expect(element).toBeVisible({ timeout: 45_000 });
  await element.evaluate((node) => node.scrollIntoView({ block: "center" }));
  await captureScreen(page, screenName, stateName);
}

test("clips of a trick and of riders", async ({ openPhone }) => {
  const maya = await createRider({ preset: "expert", displayName: "Maya Keller", isPaid: true });
  const noa = await createRider({
    preset: "beginner",
    displayName: "Noa Vandenberghe-Kristiansdott",
  });
  const paths = await Promise.all([0, 1, 2, 3].map(createDemoVideoFile));
  const videos = paths.map((path) => readFileSync(path));
  const avatar = runFfmpeg("jpg", [
    "-ss",
    "1.5",
    "-i",
    paths[0] ?? "",
    "-vf",
    "crop=260:260:10:50",
    "-frames:v",
    "1",
  ]);
  await putFile(maya, "/me/avatar", readFileSync(avatar));
  await Promise.all(
    videos.flatMap((video) => [maya, noa].map((rider) => publishClip(rider, trickId, video))),
  );
  const page = await openPhone(maya);

  await navigateTo(page, "Profile");
  await captureText(page, "Maya Keller", "profile", "own");
  await captureText(page, "0:03", "profile", "own-clips");
  await pressButton(page, "Change profile photo");
  await captureText(page, "Remove photo", "profile", "photo");
  await pressButton(page, "Close");
  await pressButton(page, /^Play /);
  await expect(page.getByLabel("Loading clip")).toBeHidden();
  await captureText(page, /^Kite · /, "clip-player", "own");
  await pressButton(page, "Delete clip");
  await captureText(page, "Delete this clip?", "clip-player", "delete");
  await pressButton(page, "Cancel");

  await openTab(page, "Home");
  await navigateTo(page, "TrickDetail", { trickId });
  await captureText(page, "0:03", "trick-detail", "clips");
  await pressButton(page, "See all");
  await captureText(page, /^Clips · /, "clip-gallery", "default");
  await pressButton(page, /^Play .* by Noa/);
  await pressButton(page, "More options");
  await captureText(page, "Report clip", "clip-player", "menu");
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await pressButton(page, /^Open Noa/);
  await captureText(page, "Best cards", "profile", "other");
  await pressButton(page, "More options");
  await pressButton(page, "Block rider");
  await pressButton(page, "Block");
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureText(page, /You blocked/, "profile", "blocked");
  await pressButton(page, "Back");
  await captureText(page, "This clip isn’t available", "clip-player", "removed");
});

test("adding a clip", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", displayName: "Sam" });
  const page = await openPhone(rider);
  await navigateTo(page, "Profile");
  await captureText(page, "No clips yet", "profile", "empty");
  await navigateTo(page, "TrickDetail", { trickId: "wake-ollie" });
  await captureText(page, "No clips yet", "trick-detail", "no-clips");

  await pressButton(page, "Add clip");
  await captureText(page, "0 of 10 free clips used", "add-clip", "empty");
  await pickFile(page, "Choose a video", createVideoFile(75));
  await captureText(page, /That video is 1:15 long/, "add-clip", "too-long");
  await pickFile(page, "Choose a video", await createDemoVideoFile(1));
  await captureText(page, "Post clip", "add-clip", "preview");
});

test("uploading a clip", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "TrickDetail", { trickId: "wake-ollie" });
  await pressButton(page, "Add clip");
  await pickFile(page, "Choose a video", await createDemoVideoFile(1));

  await setStalls(page, { isCompressionStalled: true, isUploadStalled: true });
  await pressButton(page, "Post clip");
  await page.getByText("Your clip is on its way.").waitFor();
  await page.getByText("Your clip is on its way.").waitFor({ state: "hidden" });
  await captureText(page, "Compressing · 60%", "trick-detail", "compressing");
  await setStalls(page, { isCompressionStalled: false });
  await captureText(page, "Uploading · 40%", "trick-detail", "uploading");
  await setConnected(page, false);
  await captureText(page, "Waiting for a connection", "trick-detail", "upload-offline");
  await navigateTo(page, "SyncStatus");
  await captureText(page, "Waiting to sync", "sync-status", "clip");
  await pressButton(page, "Back");

  await page.route("**/clips/*/video", (route) => route.abort());
  await setConnected(page, true);
  await setStalls(page, { isUploadStalled: false });
  await captureText(page, /Upload interrupted/, "trick-detail", "upload-retrying");
  const processing = { status: "processing", uploadUrl: "" };
  await page.route(`${apiUrl}/clips`, (route) => route.fulfill({ json: processing }));
  await captureText(page, "Almost ready", "trick-detail", "upload-processing");
  await page.route("**/clips/*/video", (route) => route.continue({ postData: "not a video" }));
  await page.unroute(`${apiUrl}/clips`);
  await captureText(page, /isn’t a video we can play/, "trick-detail", "upload-failed");
});

test("the free clip limit", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  for (let index = 0; index < 10; index += 1)
    await rider.api.POST("/clips", { body: { id: randomUUID(), trickId } });
  const page = await openPhone(rider);
  await navigateTo(page, "TrickDetail", { trickId: "wake-ollie" });
  await pressButton(page, "Add clip");
  await pressButton(page, "Not now");
  await captureText(page, "Your free clips are used up", "add-clip", "free-limit");
});

test("a clip and a gallery that do not load", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner", displayName: "Sam" });
  const clipId = await publishClip(rider, "kite-back-roll", await fetchDemoVideo(0));
  const page = await openPhone(rider);
  // expo-video's web build does not handle the rejection of `play()`. The phone has no such promise.
  await page.evaluate(() =>
    addEventListener("unhandledrejection", (event) => {
      if (event.reason?.name === "NotSupportedError") event.preventDefault();
    }),
  );
  const releaseVideo = await holdThenFailRequests(page, "/media/videos/**");
  await navigateTo(page, "ClipPlayer", { clipId });
  await captureText(page, /^Kite · /, "clip-player", "loading");
  releaseVideo();
  await captureText(page, "This clip couldn’t be played.", "clip-player", "playback-failed");

  const releaseList = await holdThenFailRequests(page, "/tricks/*/clips*");
  await navigateTo(page, "ClipGallery", { trickId });
  await captureScreen(page, "clip-gallery", "loading");
  releaseList();
  await captureText(page, "That didn’t land", "clip-gallery", "error");
  await navigateTo(page, "ClipGallery", { userId: randomUUID() });
  await captureText(page, "No clips yet", "clip-gallery", "empty");
});

test("profiles and clips that do not load", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner", displayName: "Sam" }));
  await navigateTo(page, "Profile", { userId: randomUUID() });
  await captureText(page, "This rider has left", "profile", "deleted");

  const releaseProfile = await holdThenFailRequests(page, "/riders/*");
  await navigateTo(page, "Profile", { userId: randomUUID() });
  await captureScreen(page, "profile", "loading");
  releaseProfile();
  await captureText(page, "That didn’t land", "profile", "error");

  await setConnected(page, false);
  await navigateTo(page, "Profile", { userId: randomUUID() });
  await captureText(page, "You’re offline", "profile", "other-offline");
  await openTab(page, "Home");
  await navigateTo(page, "Profile");
  await captureText(page, "Clips need a connection.", "profile", "offline");
  await navigateTo(page, "ClipPlayer", { clipId: randomUUID() });
  await captureText(page, "You’re offline", "clip-player", "offline");
});
