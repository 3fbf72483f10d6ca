import { expect, it } from "vitest";

import { listRuntimeLibraries, parseLicenceFile } from "./licences";

it("lists the nearest copy of a transitive dependency", () => {
  const entries = {
    app: { dependencies: { direct: "1" } },
    "node_modules/direct": { dependencies: { nested: "2" } },
    "node_modules/direct/node_modules/nested": {},
    "node_modules/nested": {},
  };

  expect(Object.fromEntries(listRuntimeLibraries(entries, ["app"]))).toEqual({
    direct: "node_modules/direct",
    nested: "node_modules/direct/node_modules/nested",
  });
});

it("lists a linked workspace's dependencies but not the workspace", () => {
  const entries = {
    app: { dependencies: { domain: "*" } },
    "node_modules/domain": { link: true, resolved: "packages/domain" },
    "packages/domain": { dependencies: { zod: "4" } },
    "node_modules/zod": {},
  };

  expect([...listRuntimeLibraries(entries, ["app"]).keys()]).toEqual(["zod"]);
});

it("omits build tools", () => {
  const entries = {
    app: { dependencies: { "@babel/core": "7", "@babel/runtime": "7" } },
    "node_modules/@babel/runtime": {},
  };

  expect([...listRuntimeLibraries(entries, ["app"]).keys()]).toEqual(["@babel/runtime"]);
});

it("separates the copyright line from a wrapped text", () => {
  const content =
    "MIT License\r\n\r\nCopyright (c) 2020 Acme\r\n\r\nKeep the above\r\ncopyright notice.";

  expect(parseLicenceFile(content)).toEqual({
    copyright: "Copyright (c) 2020 Acme",
    text: "MIT License\n\nKeep the above copyright notice.",
  });
});
