import { readFileSync } from "node:fs";

import { createVideoFile, pickFile, postClip, publishClip, runFfmpeg } from "./support/clips";
import { apiUrl } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { navigateTo, openTab, setConnected } from "./support/phone";
import { createRider } from "./support/riders";

const trickId = "kite-back-roll";

test("a clip that is posted offline uploads after a relaunch", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "TrickDetail", { trickId });
  await setConnected(page, false);
  await postClip(page, createVideoFile(2));
  await page.reload();
  await navigateTo(page, "Profile");
  await expect(page.getByText("Waiting for a connection")).toBeVisible();

  await setConnected(page, true);

  await expect(page.getByRole("button", { name: /^Play Back roll/ })).toBeVisible({
    timeout: 45_000,
  });
});

test("a clip that its rider deletes stops playing on another phone", async ({ openPhone }) => {
  const owner = await createRider({ preset: "beginner" });
  const id = await publishClip(owner, trickId, readFileSync(createVideoFile(2)));
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "ClipPlayer", { clipId: id });
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);

  await owner.api.DELETE("/clips/{id}", { params: { path: { id } } });

  await expect(page.getByText("This clip isn’t available")).toBeVisible();
  await expect(page.locator("video")).toHaveCount(0);
});

test("a clip that another phone deletes is not posted again by the queue", async ({
  openPhone,
}) => {
  const rider = await createRider({ preset: "beginner" });
  const page = await openPhone(rider);
  await navigateTo(page, "TrickDetail", { trickId });
  // After its upload, this phone does not learn that the clip is ready.
  await page.route("**/clips/*/video", async (route) => {
    await page.route(`${apiUrl}/clips`, (statusRoute) => statusRoute.abort());
    await route.continue();
  });
  await postClip(page, createVideoFile(2));
  const params = { path: { userId: rider.profile.id } };
  const listClips = async () =>
    (await rider.api.GET("/riders/{userId}/clips", { params })).data?.clips ?? [];
  await expect.poll(listClips, { timeout: 45_000 }).toHaveLength(1);
  const id = (await listClips())[0]?.id ?? "";
  await rider.api.DELETE("/clips/{id}", { params: { path: { id } } });

  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText(/has since been deleted or hidden/)).toBeVisible();
  expect((await rider.api.GET("/me/clip-usage")).data?.clipCount).toBe(0);
});

test("a profile photo shows on Home", async ({ openPhone }) => {
  const page = await openPhone(await createRider({ preset: "beginner" }));
  await navigateTo(page, "Profile");
  await page.getByRole("button", { name: "Change profile photo" }).click();

  await pickFile(
    page,
    "Choose a photo",
    runFfmpeg("png", ["-f", "lavfi", "-i", "testsrc=size=1600x900", "-frames:v", "1"]),
  );

  await expect(page.getByRole("heading", { name: "Profile photo" })).toBeHidden();
  await openTab(page, "Home");
  await expect(
    page.getByRole("button", { name: "Profile" }).locator("img").last(),
  ).toHaveJSProperty("naturalWidth", 512);
});
