import { expect, it } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../test/interactions";
import { createTestPhone } from "../../../test/phone";
import { launchApp } from "../../../test/renderApp";

const TERMS_URL = "https://operator.test/terms";

async function openSignIn(termsUrl: string | undefined) {
  const phone = createTestPhone();
  launchApp({ ...phone, services: { ...phone.services, termsUrl } });
  await screen.findByLabelText("Email");
  return phone;
}

it("says that continuing accepts the terms", async () => {
  await openSignIn(TERMS_URL);

  expect(screen.getByText("By continuing, you agree to the Terms of Use.")).toBeOnTheScreen();
});

it("opens termsUrl in the browser", async () => {
  const { controls } = await openSignIn(TERMS_URL);

  await pressButton("Terms of Use");

  expect(controls.links.store.getState().browserUrl).toBe(TERMS_URL);
});

it("opens the privacy summary without an account", async () => {
  await openSignIn(TERMS_URL);

  await pressButton("Privacy");

  expect(await screen.findByRole("heading", { name: "Only you see" })).toBeOnTheScreen();
});

it("renders nothing without termsUrl", async () => {
  await openSignIn(undefined);

  expect(screen.queryByText(/Terms of Use|Privacy/)).toBeNull();
});
