import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

/** Extends the app's configuration with the web preview. Native builds are made from mobile/. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments, extra } =
    getConfig(`${projectRoot}/../mobile`).exp;
  return {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    experiments,
    extra,
    platforms: ["android", "ios", "web"],
    web: { output: "single", favicon: "../mobile/assets/favicon.png" },
  };
}
