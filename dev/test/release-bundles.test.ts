import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, "mobile");
/** With an empty cache, Metro takes minutes for two platforms on a loaded machine. */
const EXPO_TIMEOUT_MS = 600_000;

let temporaryDirectory;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(join(tmpdir(), "awning-release-"));
});

afterAll(() => rm(temporaryDirectory, { recursive: true, force: true }));

function runExpo(projectDirectory, commandArguments) {
  return promisify(execFile)(join(ROOT_DIRECTORY, "node_modules/.bin/expo"), commandArguments, {
    cwd: projectDirectory,
    timeout: EXPO_TIMEOUT_MS,
    env: {
      ...process.env,
      CI: "1",
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://awning.example.com",
    },
  });
}

describe("expo export", () => {
  let outputDirectory;

  beforeAll(async () => {
    outputDirectory = join(temporaryDirectory, "export");
    // Hermes has no bytecode compiler for Linux on Arm, and minifying changes no source path.
    const options = ["--source-maps", "--no-bytecode", "--no-minify"];
    await runExpo(MOBILE_DIRECTORY, ["export", ...options, "--output-dir", outputDirectory]);
  }, EXPO_TIMEOUT_MS);

  async function readJson(relativePath) {
    return JSON.parse(await readFile(join(outputDirectory, relativePath), "utf8"));
  }

  describe.each(["android", "ios"])("for %s", (platform) => {
    let sources;

    beforeAll(async () => {
      const { bundle } = (await readJson("metadata.json")).fileMetadata[platform];
      ({ sources } = await readJson(`${bundle}.map`));
    });

    it("bundles no source from dev/, server/ or a test directory", () => {
      const projectSources = sources.filter((source) => !source.includes("node_modules/"));

      expect(projectSources).toContain("/mobile/index.tsx");
      expect(projectSources).toContain("/mobile/app/(auth)/sign-in.tsx");
      expect(
        projectSources.filter((source) => /\/(dev|server|test|e2e|bench)\//.test(source)),
      ).toEqual([]);
    });

    it("bundles one build of react-hook-form and not the index of date-fns", () => {
      expect(sources.filter((source) => source.includes("/react-hook-form/"))).toHaveLength(1);
      expect(sources.filter((source) => source.includes("/date-fns/index."))).toEqual([]);
    });

    it("bundles only five Manrope weights and one font of @expo/vector-icons", () => {
      expect(sources.filter((source) => /Manrope.*\.ttf$/.test(source))).toHaveLength(5);
      expect(sources.filter((source) => /vector-icons.*\.ttf$/.test(source))).toHaveLength(1);
    });
  });
});

describe("expo prebuild", () => {
  let projectDirectory;

  beforeAll(async () => {
    projectDirectory = join(temporaryDirectory, "mobile");
    await cp(MOBILE_DIRECTORY, projectDirectory, {
      recursive: true,
      filter: (path) => !["android", "ios", ".expo"].includes(basename(path)),
    });
    await symlink(join(ROOT_DIRECTORY, "node_modules"), join(temporaryDirectory, "node_modules"));
    await runExpo(projectDirectory, ["prebuild", "--no-install"]);
  }, EXPO_TIMEOUT_MS);

  function readProjectFile(relativePath) {
    return readFile(join(projectDirectory, relativePath), "utf8");
  }

  it("removes the microphone permission from the Android manifest", async () => {
    const manifest = await readProjectFile("android/app/src/main/AndroidManifest.xml");

    expect(manifest.match(/<uses-permission[^>]*RECORD_AUDIO[^>]*>/g)).toEqual([
      expect.stringContaining('tools:node="remove"'),
    ]);
  });

  it("disables Android backups", async () => {
    const manifest = await readProjectFile("android/app/src/main/AndroidManifest.xml");

    expect(manifest).toContain('android:allowBackup="false"');
  });

  it("excludes the cache and the drafts from Android's device-to-device transfer", async () => {
    const manifest = await readProjectFile("android/app/src/main/AndroidManifest.xml");
    const [, resourcePath] = /android:dataExtractionRules="@([\w/]+)"/.exec(manifest);
    const rules = await readProjectFile(`android/app/src/main/res/${resourcePath}.xml`);

    for (const domain of ["database", "file", "sharedpref"]) {
      expect(rules.split("<device-transfer>")[1]).toContain(
        `<exclude domain="${domain}" path="." />`,
      );
    }
  });

  it("adopts the scene life cycle on iOS", async () => {
    expect(await readProjectFile("ios/Awning/Info.plist")).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
    );
  });

  it("raises AsyncStorage's size limit to 50 MB", async () => {
    expect(await readProjectFile("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=50$/m,
    );
  });

  it("declares only camera and photo library usage on iOS", async () => {
    const propertyList = await readProjectFile("ios/Awning/Info.plist");

    expect(propertyList.match(/NS\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });
});
