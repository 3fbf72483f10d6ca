import { expect, it, jest } from "@jest/globals";
import * as Linking from "expo-linking";

import { linkService } from "./links";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: () => "spindrift://launch",
}));

it("reports the launch URL and later URLs", () => {
  const listener = jest.fn();

  linkService.subscribe(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: "spindrift://later" });

  expect(listener.mock.calls).toEqual([["spindrift://launch"], ["spindrift://later"]]);
});
