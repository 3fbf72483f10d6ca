import { randomUUID } from "node:crypto";

import { createVideoFile, postClip } from "../support/clips";
import { expect, test } from "../support/fixtures";
import { navigateTo, openTab } from "../support/phone";
import { createRider } from "../support/riders";

test("a 45 s clip shows on the trick page and on the profile once it is ready", async ({
  openPhone,
}) => {
  const displayName = `Rider ${randomUUID().slice(0, 8)}`;
  const page = await openPhone(await createRider({ preset: "beginner", displayName }));
  const tile = page.getByRole("button", { name: `Play Back roll by ${displayName}` });
  await navigateTo(page, "TrickDetail", { trickId: "kite-back-roll" });

  await postClip(page, createVideoFile(45));

  await expect(tile).toContainText("0:45", { timeout: 45_000 });
  await openTab(page, "Home");
  await page.getByRole("button", { name: "Profile" }).click();
  await tile.click();
  await expect
    .poll(() => page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
