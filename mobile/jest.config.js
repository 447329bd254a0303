const { availableParallelism } = require("node:os");
const path = require("node:path");

// These packages publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "uuid",
];

function createProject(platform, testDirectory) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.{ts,tsx}`],
    // Local noon, so that no test crosses midnight in any time zone.
    fakeTimers: { now: new Date(2027, 0, 7, 12).getTime() },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    // The browser build probes the global fetch on import, which jest-expo replaces with a stub.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          configFile: path.join(__dirname, "babel.config.js"),
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The default leaves one core idle. A worker needs about 1 GB.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, the first test of a file also waits for Babel to transform the app.
  testTimeout: 180_000,
  // Only the tests in test/device depend on the platform.
  projects: [createProject("ios", "test"), createProject("android", "test/device")],
};
