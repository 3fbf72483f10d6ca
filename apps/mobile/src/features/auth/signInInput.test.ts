import { describe, expect, it } from "@jest/globals";

import { parseCode, parseEmail } from "./signInInput";

describe("parseEmail", () => {
  it.each([
    ["  Rider@Example.COM ", "rider@example.com"],
    ["first.last+kite@mail.example.co.uk", "first.last+kite@mail.example.co.uk"],
    ["rené@müller.de", "rené@müller.de"],
  ])("reads %j as %j", (text, expected) => {
    expect(parseEmail(text)).toBe(expected);
  });

  it.each([
    "",
    "rider",
    "rider@example",
    "rider@example,com",
    "rider@example..com",
    "a b@example.com",
  ])("refuses %j", (text) => {
    expect(parseEmail(text)).toBeNull();
  });
});

describe("parseCode", () => {
  it.each([
    "123 456",
    "123-456",
    " 123456\n",
    "１２３４５６",
    "Your code is 123456. It works for 10 minutes.",
  ])("reads the pasted %j", (text) => {
    expect(parseCode(text, "")).toBe("123456");
  });

  it("replaces typed digits with a pasted code", () => {
    expect(parseCode("98123 456", "98")).toBe("123456");
  });

  it("ignores a seventh typed digit", () => {
    expect(parseCode("1234567", "123456")).toBe("123456");
  });

  it("lets a digit be deleted", () => {
    expect(parseCode("12", "123")).toBe("12");
  });
});
