// Bundles every native entry point, and fails if a production bundle contains development code.
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { findDevelopmentSources } from "./support/development-sources";
import { runExpoExport } from "./support/expo-export";

const ENTRY_POINTS = [
  { directory: "apps/mobile", platforms: ["ios", "android"], isProduction: true },
  { directory: "apps/watch", platforms: ["android"], isProduction: true },
  { directory: "dev/device", platforms: ["android"], isProduction: false },
];

function exportBundles(directory: string, platforms: string[], isProduction: boolean): string[] {
  const platformFlags = platforms.flatMap((platform) => ["--platform", platform]);
  // Hermes has no compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  const outputFlags = isProduction && hasHermesCompiler ? [] : ["--no-bytecode", "--no-minify"];
  runExpoExport(directory, [...platformFlags, ...outputFlags, "--source-maps"]);

  const outputDirectory = path.join(directory, "dist");
  const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".map"))
    .map((filePath) => path.join(outputDirectory, filePath));
  if (sourceMapPaths.length < platforms.length) {
    throw new Error(
      `${outputDirectory} has ${sourceMapPaths.length} source maps for ${platforms.join(", ")}.`,
    );
  }
  return sourceMapPaths;
}

for (const { directory, platforms, isProduction } of ENTRY_POINTS) {
  for (const sourceMapPath of exportBundles(directory, platforms, isProduction)) {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
    const sizeMb = statSync(sourceMapPath.replace(/\.map$/, "")).size / 1e6;
    const platform = path.basename(path.dirname(sourceMapPath));
    console.log(`${directory} (${platform}): ${sources.length} modules, ${sizeMb.toFixed(1)} MB`);

    const developmentSources = isProduction ? findDevelopmentSources(sources) : [];
    if (developmentSources.length > 0) {
      console.error(`The bundle contains development code:\n${developmentSources.join("\n")}`);
      process.exitCode = 1;
    }
  }
}
