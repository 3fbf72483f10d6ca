import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { describe, expect, it } from "vitest";

import { findServiceProblem, isCommandInstalled } from "./prerequisites";

const redis = { name: "Redis", variableName: "REDIS_URL", defaultPort: 6379 };

async function startServer() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  return { server, port: (server.address() as AddressInfo).port };
}

describe("findServiceProblem", () => {
  it("finds none while the service listens", async () => {
    const { server, port } = await startServer();
    expect(await findServiceProblem({ ...redis, url: `redis://127.0.0.1:${port}` })).toBeNull();
    server.close();
  });

  it("says what to start, without the password", async () => {
    const { server, port } = await startServer();
    await once(server.close(), "close");
    expect(await findServiceProblem({ ...redis, url: `redis://:secret@127.0.0.1:${port}` })).toBe(
      `Redis is not running at 127.0.0.1:${port}. Start it, or set REDIS_URL.`,
    );
  });

  it("names the variable that is not a URL", async () => {
    expect(await findServiceProblem({ ...redis, url: "localhost:6379" })).toMatch(
      /^REDIS_URL is not a URL/,
    );
  });
});

describe("isCommandInstalled", () => {
  it("is true for a command that exists", () => {
    expect(isCommandInstalled(process.execPath)).toBe(true);
  });

  it("is false for a command that is not on PATH", () => {
    expect(isCommandInstalled("spindrift-missing-command")).toBe(false);
  });
});
