import { existsSync } from "node:fs";
import path from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH`, else a Chromium on `PATH`, else undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => COMMAND_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
