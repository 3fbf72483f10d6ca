import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "scripts/**/*.test.ts"],
    maxWorkers: "100%",
    setupFiles: ["./vitest.setup.ts"],
  },
});
