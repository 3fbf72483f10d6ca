import { execFileSync } from "node:child_process";
import { availableParallelism } from "node:os";

/** Runs `expo export` in `directory`, printing only its errors. */
export function runExpoExport(directory: string, flags: string[]): void {
  // Metro's default is one worker on two cores.
  const workerFlags = ["--max-workers", String(availableParallelism())];
  execFileSync("npx", ["expo", "export", ...workerFlags, ...flags], {
    cwd: directory,
    stdio: ["ignore", "ignore", "inherit"],
  });
}
