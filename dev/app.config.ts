import { getConfig, type ExpoConfig } from "expo/config";

const { name, slug, version, userInterfaceStyle } = getConfig(`${__dirname}/..`).exp;

// The development build is made from the root, so nothing native is set here.
const config: ExpoConfig = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};

export default config;
