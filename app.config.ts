import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json";

const APPLICATION_ID = "app.pynook";
const BACKGROUND_COLOR = "#181B1A";

const config: ExpoConfig = {
  name: "Pynook",
  slug: "pynook",
  scheme: "pynook",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "./plugins/with-storage-settings.js",
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
