// Starts the server's dev entry, the browser preview and the bundler for a development build.
import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

import { findServiceProblem, isCommandInstalled, isPortListening } from "./support/prerequisites";
import { DATABASE_URL, REDIS_URL } from "./support/service-urls";

const PORTS = {
  PORT: Number(process.env.PORT ?? 8080),
  DEVICE_PORT: Number(process.env.DEVICE_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 8082),
};
const SERVER_BINARY_PATH = path.resolve(".cache/server-dev");
const EXPO_CLI_PATH = path.resolve("node_modules/expo/bin/cli");

const children: ChildProcess[] = [];
let isStopping = false;

async function findProblems(): Promise<string[]> {
  const problems = [
    !isCommandInstalled("go") && "Go is not on PATH. Install Go 1.26 or later.",
    !isCommandInstalled("ffmpeg") &&
      "ffmpeg is not on PATH. Install it; the server needs it for clips.",
    await findServiceProblem({
      name: "PostgreSQL",
      variableName: "DATABASE_URL",
      url: DATABASE_URL,
      defaultPort: 5432,
    }),
    await findServiceProblem({
      name: "Redis",
      variableName: "REDIS_URL",
      url: REDIS_URL,
      defaultPort: 6379,
    }),
  ];
  for (const [variableName, port] of Object.entries(PORTS)) {
    if (await isPortListening("localhost", port)) {
      problems.push(`Port ${port} is in use. Stop what listens on it, or set ${variableName}.`);
    }
  }
  return problems.filter((problem) => typeof problem === "string");
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost"
  );
}

function stopChildren(): void {
  isStopping = true;
  for (const child of children) child.kill("SIGTERM");
}

/** Starts a process with prefixed output. When it exits, the others are stopped too. */
function startChild(
  name: string,
  [command, ...commandArguments]: [string, ...string[]],
  cwd: string,
  env: Record<string, string>,
): void {
  if (isStopping) return;
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  children.push(child);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on("line", (line) => line && console.log(`[${name}] ${line}`));
  }
  child.on("exit", (exitCode) => {
    if (!isStopping && exitCode) process.exitCode = exitCode;
    stopChildren();
  });
}

async function waitForPort(port: number): Promise<void> {
  while (!isStopping && !(await isPortListening("localhost", port))) await sleep(250);
}

function startExpo(name: string, port: number, apiUrl: string, ...flags: string[]): void {
  startChild(
    name,
    [process.execPath, EXPO_CLI_PATH, "start", "--port", String(port), ...flags],
    `dev/${name}`,
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
}

async function runDevelopment(): Promise<void> {
  const problems = await findProblems();
  if (problems.length > 0) {
    console.error(problems.join("\n"));
    process.exit(1);
  }

  // `go run` does not pass SIGTERM on, so the binary is built and started directly.
  console.log("Building the server...");
  const build = spawnSync("go", ["build", "-o", SERVER_BINARY_PATH, "./dev"], {
    cwd: "apps/server",
    stdio: "inherit",
  });
  if (build.status !== 0) process.exit(1);

  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren).on("SIGHUP", stopChildren);
  startChild("server", [SERVER_BINARY_PATH], "apps/server", {
    PORT: String(PORTS.PORT),
    DATABASE_URL,
    REDIS_URL,
  });
  await waitForPort(PORTS.PORT);

  const lanAddress = findLanAddress();
  startExpo("preview", PORTS.PREVIEW_PORT, `http://localhost:${PORTS.PORT}`);
  startExpo("device", PORTS.DEVICE_PORT, `http://${lanAddress}:${PORTS.PORT}`, "--dev-client");
  await waitForPort(PORTS.PREVIEW_PORT);
  await waitForPort(PORTS.DEVICE_PORT);
  if (isStopping) return;

  console.log(`
Spindrift is running. Ctrl-C stops everything.

  Browser preview    http://localhost:${PORTS.PREVIEW_PORT}
  Development build  http://${lanAddress}:${PORTS.DEVICE_PORT}
  API                http://${lanAddress}:${PORTS.PORT}
`);
}

void runDevelopment();
