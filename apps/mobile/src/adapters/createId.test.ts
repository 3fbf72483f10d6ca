import { expect, it, jest } from "@jest/globals";
import { version } from "uuid";

import { createId } from "./createId";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(0xab) }));

it("creates a version 7 UUID", () => {
  expect(version(createId())).toBe(7);
});

it("takes its random bytes from expo-crypto", () => {
  expect(createId()).toMatch(/ababababab$/);
});
