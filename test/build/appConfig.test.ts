import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { promisify } from "node:util";
import { describe, expect, test } from "vitest";
import manifest from "../../package.json";
import { ROOT, startExpo } from "../../scripts/expo";

const SETTINGS = {
  API_URL: "https://kinflare.example/",
  GOOGLE_MAPS_IOS_KEY: "",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  GOOGLE_MAPS_WEB_KEY: "web-key",
  SENTRY_DSN: "",
};

async function introspect(settings) {
  const expo = await startExpo("production", ["config", "--type", "introspect", "--json"], settings);
  return JSON.parse(await expo.output);
}

const config = await introspect(SETTINGS);
const { ios, android } = config._internal.modResults;

describe("permissions", () => {
  test("iOS has only the purposes we need, each in words for a parent", () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(purposes.map(([key]) => key).sort()).toEqual([
      "NSCameraUsageDescription",
      "NSContactsUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    for (const [, text] of purposes) expect(text).toMatch(/^Kinflare .{40,}\.$/);
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("Android is left with only those we use, once every library's manifest is merged in", () => {
    const ours = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
    const libraries = Object.keys(manifest.dependencies)
      .map((name) => `${ROOT}node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => [
        ...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g),
      ]);
    const merged = new Set([
      ...ours.map((entry) => entry["android:name"]),
      ...libraries.map(([, name]) => name),
    ]);
    for (const entry of ours) if (entry["tools:node"] === "remove") merged.delete(entry["android:name"]);

    expect([...merged].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "READ_CONTACTS",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    const storage = ours.find((entry) => entry["android:name"].endsWith("WRITE_EXTERNAL_STORAGE"));
    expect(storage["android:maxSdkVersion"]).toBe("28");
  });
});

test("Android backs nothing up, and gives the cache more than 6 MB", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "64",
  });
});

describe("settings", () => {
  test("reach the app, and a blank one counts as not set", () => {
    expect(config.extra).toMatchObject({
      apiUrl: "https://kinflare.example",
      hasIosMapKey: false,
      hasAndroidMapKey: true,
      webMapKey: "web-key",
    });
    expect(config.extra.sentryDsn).toBeUndefined();
    expect(ios.infoPlist.GMSApiKey).toBeUndefined();
    expect(android.manifest.manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
    });
  });

  test("a bad address is named", async () => {
    await expect(introspect({ ...SETTINGS, API_URL: "kinflare.example" })).rejects.toThrow("API_URL must be");
  });

  test("a changed one is never served from Metro's cache", async () => {
    const cacheVersion = async (GOOGLE_MAPS_WEB_KEY) => {
      const script = ["-p", "require('./metro.config.cjs').cacheVersion"];
      const env = { ...process.env, GOOGLE_MAPS_WEB_KEY };
      return (await promisify(execFile)(process.execPath, script, { cwd: ROOT, env })).stdout;
    };
    const [first, same, changed] = await Promise.all(["one", "one", "two"].map(cacheVersion));
    expect(same).toBe(first);
    expect(changed).not.toBe(first);
  });
});
