import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.awning.app";
const NAVY = "#143d5e";
const CHARCOAL = "#1c1a17";

const config: ExpoConfig = {
  name: "Awning",
  slug: "awning",
  scheme: "awning",
  version: "1.1.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Drafts and the cache hold merchants' contact details.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    // adaptiveColors would subscribe every screen to the colour scheme again.
    ["expo-router", { sitemap: false, adaptiveColors: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: NAVY,
        dark: { image: "./assets/splash-icon.png", backgroundColor: CHARCOAL },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Awning uses the camera to photograph stores and their licences.",
        photosPermission: "Awning adds the photos that you choose to a store.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: NAVY }],
    // Without a scene manifest, an app that is built with Xcode 27 exits at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/with-data-extraction-rules",
    ["./plugins/with-async-storage-size", { sizeInMegabytes: 50 }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
