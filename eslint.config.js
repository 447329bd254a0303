import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const MOBILE_LAYERS = [
  ["components"],
  ["hooks"],
  ["sync"],
  ["state"],
  ["api"],
  ["adapters"],
  ["lib", "theme"],
];

const SERVER_LAYERS = [
  ["admin"],
  ["import", "export"],
  ["spreadsheets"],
  ["transfers"],
  ["applications"],
  ["stores"],
  ["duplicates"],
  ["notifications"],
  ["metrics"],
  ["articles"],
  ["users"],
  ["auth"],
  ["audit"],
  ["realtime"],
  ["http"],
  ["file-storage"],
  ["database"],
];

/** Returns zones that forbid each layer to import the layers listed before it. */
function createLayerZones(baseDirectory, layers) {
  const resolvePaths = (names) => names.map((name) => `${baseDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
}

const IMPORT_ZONES = [
  { target: "contract", from: ["server", "mobile", "dev"] },
  { target: "server", from: "mobile" },
  { target: "mobile", from: "server" },
  { target: "mobile/src", from: ["mobile/app", "mobile/App.tsx"] },
  {
    target: [
      "contract/src",
      "server/src",
      "mobile/src",
      "mobile/app",
      "mobile/index.tsx",
      "mobile/App.tsx",
    ],
    from: ["dev", "e2e", "bench", "contract/test", "server/test", "mobile/test"],
  },
  ...createLayerZones("mobile/src", MOBILE_LAYERS),
  ...createLayerZones("server/src", SERVER_LAYERS),
];

export default defineConfig(
  globalIgnores([
    "**/{.expo,.cache,.data,dist,android,ios}/",
    "**/{test-results,playwright-report}/",
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      eqeqeq: "error",
    },
  },
  {
    files: ["mobile/**/*.{ts,tsx}", "dev/**/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ["**/*.{js,mjs,cjs}", "**/test/**/*.{ts,tsx}", "e2e/**/*.ts", "vitest.config.ts"],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["server/src/articles/pdf-viewer/static/*.js"],
    languageOptions: { globals: globals.browser },
  },
  {
    // Jest, Babel and Expo load these files as CommonJS.
    files: ["mobile/**/*.js", "dev/metro.config.js", "mobile/test/**/*.{ts,tsx}"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
