const path = require("node:path");

// These packages publish untranspiled source or ES modules only.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "uuid",
];

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  testTimeout: 60_000,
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
        caller: { name: "metro", bundler: "jest", platform: "ios" },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};
