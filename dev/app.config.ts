import path from "node:path";
import { type ExpoConfig, getConfig } from "expo/config";

// The dev client opens this project only if its slug and scheme are those of the built app.
const { name, slug, scheme, version, backgroundColor, userInterfaceStyle, extra } = getConfig(
  path.resolve(__dirname, ".."),
).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  userInterfaceStyle,
  extra,
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/icon.png" },
};

export default config;
