import { expect, test } from "../support/fixtures";

// Large enough for the longest sheet, since an element screenshot does not scroll inner views.
const SHEET_VIEWPORT = { width: 1950, height: 4200 };

// The height of the dark water on the sheet's cards. A taller label would reach the artwork.
const MAX_LABEL_HEIGHT = 42;

test("a contact sheet of each sport's cards", async ({ openPhone }) => {
  const page = await openPhone(undefined, "cards");
  await page.setViewportSize(SHEET_VIEWPORT);

  for (const sportName of ["Kite", "Wing", "Wake", "Surf"]) {
    await page.getByRole("tab", { name: sportName }).click();
    await expect(page.getByRole("tab", { name: sportName })).toHaveAttribute(
      "aria-selected",
      "true",
    );
    const overflowingNames = await page
      .getByTestId("card-label")
      .evaluateAll(
        (labels, maxHeight) =>
          labels
            .filter((label) => label.clientHeight > maxHeight)
            .map((label) => label.textContent),
        MAX_LABEL_HEIGHT,
      );
    expect(overflowingNames).toEqual([]);
    await page
      .getByTestId("contact-sheet")
      .screenshot({ path: `screenshots/cards.${sportName.toLowerCase()}.light.png`, scale: "css" });
  }
});
