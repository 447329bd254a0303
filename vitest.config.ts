import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{contract,server,dev}/test/**/*.test.ts"],
    // Each API test file opens its own pools; 3 workers stay below max_connections = 100.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
