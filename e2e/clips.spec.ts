import { readFileSync } from "node:fs";

import { createVideoFile, pickFile, postClip, publishClip, runFfmpeg } from "./support/clips";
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
