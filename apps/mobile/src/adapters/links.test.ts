import { expect, it, jest } from "@jest/globals";
import * as Linking from "expo-linking";

import { linkService } from "./links";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: () => "spindrift://launch",
  openURL: jest.fn(),
}));

it("reports the launch URL and later URLs", () => {
  const listener = jest.fn();

  linkService.subscribe(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: "spindrift://later" });

  expect(listener.mock.calls).toEqual([["spindrift://launch"], ["spindrift://later"]]);
});

it("passes a web URL to the system", async () => {
  await linkService.openInBrowser("https://example.com/terms");

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/terms");
});
