import { expect, test } from "../support/fixtures";

// Large enough for the longest sheet, since an element screenshot does not scroll inner views.
const SHEET_VIEWPORT = { width: 1950, height: 3800 };

test("a contact sheet of each sport's cards", async ({ openPhone }) => {
  const page = await openPhone(undefined, "cards");
  await page.setViewportSize(SHEET_VIEWPORT);

  for (const sportName of ["Kite", "Wing", "Wake", "Surf"]) {
    await page.getByRole("tab", { name: sportName }).click();
    await expect(page.getByRole("tab", { name: sportName })).toHaveAttribute(
      "aria-selected",
      "true",
    );
    await page
      .getByTestId("contact-sheet")
      .screenshot({ path: `screenshots/cards.${sportName.toLowerCase()}.light.png`, scale: "css" });
  }
});
