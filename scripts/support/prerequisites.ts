import { spawnSync } from "node:child_process";
import { connect } from "node:net";

const CONNECT_TIMEOUT_MS = 2000;

export function isCommandInstalled(command: string): boolean {
  return spawnSync(command, ["-h"], { stdio: "ignore" }).error === undefined;
}

export function isPortListening(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ host, port, timeout: CONNECT_TIMEOUT_MS });
    function finishCheck(isListening: boolean): void {
      socket.destroy();
      resolve(isListening);
    }
    socket.once("connect", () => finishCheck(true));
    socket.once("error", () => finishCheck(false));
    socket.once("timeout", () => finishCheck(false));
  });
}

type Service = { name: string; variableName: string; url: string; defaultPort: number };

/** Returns a line that says what to start or fix, or null when `service` accepts connections. */
export async function findServiceProblem(service: Service): Promise<string | null> {
  const { name, variableName, url, defaultPort } = service;
  if (!URL.canParse(url) || !url.includes("://")) {
    return `${variableName} is not a URL. Set it to the address of ${name}.`;
  }

  const { hostname, port } = new URL(url);
  // A URL without a host names a Unix socket, which the server checks itself.
  if (!hostname) return null;

  const portNumber = Number(port || defaultPort);
  if (await isPortListening(hostname.replace(/^\[|\]$/g, ""), portNumber)) return null;
  return `${name} is not running at ${hostname}:${portNumber}. Start it, or set ${variableName}.`;
}
