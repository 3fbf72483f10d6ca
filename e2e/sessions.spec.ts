import { expect, test } from "./support/fixtures";
import { navigateTo } from "./support/phone";
import { createRider } from "./support/riders";
import { uploadRide, waitForSharedItem } from "./support/sessions";

test("the shared image is 1080 x 1920 pixels", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider);
  const page = await openPhone(rider);
  await navigateTo(page, "ShareSession", { sessionId });

  await page.getByRole("button", { name: "Share image" }).click();

  const size = await page.evaluate(
    async (item) => {
      const image = new Image();
      image.src = item.kind === "image" ? item.uri : "";
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    },
    await waitForSharedItem(page),
  );
  expect(size).toEqual([1080, 1920]);
});

test("an XML parser reads the exported GPX of a session with markup in its name", async ({
  openPhone,
}) => {
  const name = `Wind & <waves> "2" 🌊`;
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider, { name });
  const page = await openPhone(rider);
  await navigateTo(page, "SessionReview", { sessionId });

  await page.getByRole("button", { name: "More" }).click();
  await page.getByRole("button", { name: /^Export GPX/ }).click();

  const summary = await page.evaluate(
    (item) => {
      const gpx = new DOMParser().parseFromString(
        item.kind === "textFile" ? item.content : "",
        "application/xml",
      );
      const countElements = (selector: string) => gpx.querySelectorAll(selector).length;
      return {
        name: gpx.querySelector("trk > name")?.textContent,
        counts: ["parsererror", "wpt", "trkpt", "hr"].map(countElements),
      };
    },
    await waitForSharedItem(page),
  );
  expect(summary).toEqual({ name, counts: [0, 6, 1500, 1500] });
});

test("pressing a pin scrolls its attempt into view", async ({ openPhone }) => {
  const rider = await createRider({ preset: "beginner" });
  const sessionId = await uploadRide(rider);
  const page = await openPhone(rider);
  await navigateTo(page, "SessionReview", { sessionId });
  await page.getByRole("tab", { name: "Ride" }).click();

  await page.getByRole("button", { name: /^Landed Front roll at/ }).click();

  await expect(
    page.getByRole("button", { name: "Edit attempt: Front roll, Landed" }),
  ).toBeInViewport();
});
