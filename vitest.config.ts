import { readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { defineConfig } from "vitest/config";

const SERVER_TEST_DIRECTORY = "server/test";

/** `vi.mock` has no effect on modules that an earlier file has loaded in the same process. */
const moduleMockingTests = readdirSync(join(import.meta.dirname, SERVER_TEST_DIRECTORY), {
  recursive: true,
  encoding: "utf8",
})
  .filter((name) => name.endsWith(".test.ts"))
  .map((name) => join(SERVER_TEST_DIRECTORY, name))
  .filter((path) => readFileSync(join(import.meta.dirname, path), "utf8").includes("vi.mock("));

export default defineConfig({
  test: {
    // Each API test file opens its own pools; 3 workers stay below max_connections = 100.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: "isolated", include: ["dev/test/**/*.test.ts", ...moduleMockingTests] },
      },
      {
        extends: true,
        test: {
          // A worker loads the server's modules once. Each file has its own server and database.
          name: "shared-modules",
          isolate: false,
          include: ["{contract,server}/test/**/*.test.ts"],
          exclude: moduleMockingTests,
        },
      },
    ],
  },
});
