// Exports dev/preview for Playwright, unless no source file changed since the last export.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { runExpoExport } from "./support/expo-export";

const SOURCE_DIRECTORIES = ["apps/mobile", "apps/watch", "dev/fakes", "dev/preview", "packages"];
const IGNORED_NAME = /^(\..*|node_modules|dist|android|ios|test|.*\.test\.tsx?)$/;
const HASH_PATH = "dev/preview/dist/source-hash.txt";

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !IGNORED_NAME.test(entry.name))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
    });
}

function computeSourceHash(): string {
  const hash = createHash("sha256");
  for (const filePath of ["package-lock.json", ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

const sourceHash = computeSourceHash();
if (!existsSync(HASH_PATH) || readFileSync(HASH_PATH, "utf8") !== sourceHash) {
  runExpoExport("dev/preview", ["--platform", "web", "--no-minify"]);
  writeFileSync(HASH_PATH, sourceHash);
}
