import type { ConfigContext, ExpoConfig } from "expo/config";
import { type ConfigPlugin, withAndroidManifest, withGradleProperties } from "expo/config-plugins";
import { readdirSync } from "node:fs";
import { join, relative, sep } from "node:path";
import { env } from "node:process";
import type { BuildSettings } from "./src/platform/settings";

const APP_ID = "app.kinflare";
const GROUND = "#F8F5F1";
const GRAPHITE = "#2A2D3C";

/** Libraries and Expo's template ask for these, and Kinflare uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WAKE_LOCK",
  "WRITE_CONTACTS",
];

const setting = (name: string): string | undefined => env[name]?.trim() || undefined;

function addressSetting(name: string): string | undefined {
  const address = setting(name);
  if (address && !(/^https?:\/\//.test(address) && URL.canParse(address))) {
    throw new Error(`${name} must be an address that starts with https://`);
  }
  return address?.replace(/\/+$/, "");
}

function listRouteFiles(): string[] {
  const paths = readdirSync(join(__dirname, "src/app"), { recursive: true, encoding: "utf8" });
  return paths
    .filter((path) => path.endsWith(".tsx"))
    .map((path) => `./${path.replaceAll(sep, "/")}`)
    .sort();
}

/** Only before Android 10 does the camera need leave to write its picture. */
const withStorageForOldCameras: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    for (const { $ } of android.modResults.manifest["uses-permission"] ?? []) {
      if ($["android:name"] !== "android.permission.WRITE_EXTERNAL_STORAGE") continue;
      Object.assign($, { "android:maxSdkVersion": "28", "tools:replace": "android:maxSdkVersion" });
    }
    return android;
  });

/** Android gives AsyncStorage 6 MB, and a large family's cache is held twice while it is replaced. */
const withRoomForTheCache: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((line) => line.type !== "property" || line.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "64" }] };
  });

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // The project in dev/ shares this config.
  const asset = (name: string) => relative(projectRoot, join(__dirname, "assets", name));
  const iosGoogleMapsApiKey = setting("GOOGLE_MAPS_IOS_KEY");
  const androidGoogleMapsApiKey = setting("GOOGLE_MAPS_ANDROID_KEY");

  const config: ExpoConfig = {
    name: "Kinflare",
    slug: "kinflare",
    scheme: "kinflare",
    version: "1.0.0",
    platforms: ["ios", "android", "web"],
    orientation: "default",
    userInterfaceStyle: "light",
    backgroundColor: GROUND,
    icon: asset("icon.png"),
    ios: { bundleIdentifier: APP_ID },
    android: {
      package: APP_ID,
      // What the phone keeps is sealed with a key that never leaves it, so a backup could not be opened.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset("adaptive-icon.png"),
        monochromeImage: asset("adaptive-icon.png"),
        backgroundColor: GRAPHITE,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { output: "single", favicon: asset("favicon.png") },
    plugins: [
      ["expo-router", { sitemap: false }],
      ["expo-splash-screen", { image: asset("splash.png"), imageWidth: 120, backgroundColor: GROUND }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Kinflare puts a map link in the alerts you send, so that your emergency contacts can find you.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never asked for, but the App Store refuses the location library without this text.
          motionUsagePermission:
            "Kinflare does not track your movement. It only finds where you are for an alert.",
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission:
            "Kinflare uses the camera to photograph your family and the documents for their lockers.",
          photosPermission: "Kinflare adds the photos you choose to your family’s profiles and lockers.",
          microphonePermission: false,
        },
      ],
      [
        "expo-contacts",
        {
          contactsPermission:
            "Kinflare fills in an emergency contact from the person you choose, and reads nobody else.",
        },
      ],
      ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
      apiUrl: addressSetting("API_URL"),
      hasIosMapKey: Boolean(iosGoogleMapsApiKey),
      hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
      webMapKey: setting("GOOGLE_MAPS_WEB_KEY"),
      sentryDsn: addressSetting("SENTRY_DSN"),
      routeFiles: listRouteFiles(),
    } satisfies BuildSettings,
  };
  return withRoomForTheCache(withStorageForOldCameras(config));
}
