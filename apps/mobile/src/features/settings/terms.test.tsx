import { describe, expect, it, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/interactions";
import { createTestPhone } from "../../../test/phone";
import { renderApp } from "../../../test/renderApp";

const TERMS_URL = "https://operator.test/terms";

async function openScreen(name: "Settings" | "Subscription", termsUrl: string | undefined) {
  const phone = createTestPhone();
  const app = await renderApp({ ...phone, services: { ...phone.services, termsUrl } });
  await app.navigate(name);
  await screen.findByRole("button", { name: "Privacy" });
  return app;
}

describe.each(["Settings", "Subscription"] as const)("%s", (name) => {
  it("opens termsUrl in the browser", async () => {
    const app = await openScreen(name, TERMS_URL);

    await pressButton("Terms of Use");

    expect(app.controls.links.store.getState().browserUrl).toBe(TERMS_URL);
  });

  it("has no terms link without termsUrl", async () => {
    await openScreen(name, undefined);

    expect(screen.queryByText("Terms of Use")).toBeNull();
  });
});

it("shows an error when no app handles termsUrl", async () => {
  const app = await openScreen("Settings", TERMS_URL);
  jest.spyOn(app.controls.links, "openInBrowser").mockRejectedValue(new Error("No URL handler"));

  await pressButton("Terms of Use");

  expect(await screen.findByText(/The terms couldn’t be opened/)).toBeOnTheScreen();
});
