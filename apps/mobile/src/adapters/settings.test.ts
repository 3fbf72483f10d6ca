import { expect, it } from "@jest/globals";

import { readSettings } from "./settings";

it("drops a trailing slash from the API address", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";
  expect(readSettings().apiUrl).toBe("https://api.example.com");
});

it("names the missing API address variable", () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(readSettings).toThrow("EXPO_PUBLIC_API_URL");
});
