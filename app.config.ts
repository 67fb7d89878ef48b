import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = "app.noonshade";
const BAND_COLOR = "#30226E";

const config: ExpoConfig = {
  name: "Noonshade",
  slug: "noonshade",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BAND_COLOR,
    },
    // Asked for by the template or by libraries, and never used.
    blockedPermissions: [
      "android.permission.ACCESS_NOTIFICATION_POLICY",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "expo-background-task",
    "./plugins/with-notification-icon.js",
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BAND_COLOR },
    ],
    // The app is in English only, and its charts run left to right.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Noonshade uses your location for the local heat, the right ambulance number, and to tell help where you are.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but App Store uploads are rejected without it (expo/expo#49319).
        motionUsagePermission: "Noonshade doesn't use motion data.",
      },
    ],
    [
      "expo-build-properties",
      // notifee has no config plugin, and ships its Android core inside its package.
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
  ],
};

export default config;
