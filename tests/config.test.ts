import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import withOfflineRelease from "@/plugins/withOfflineRelease";

const run = (tool, args, options = {}) =>
  execFileSync(process.execPath, [`node_modules/${tool}`, ...args], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    ...options,
  });

const config = JSON.parse(run("expo/bin/cli", ["config", "--type", "introspect", "--json"]));
const { android, ios } = config._internal.modResults;

test("Android asks for the calendar and notifications only, and makes no backup", () => {
  const { manifest } = android.manifest;
  const kept = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  // INTERNET is for Metro in debug builds: see the release test below.
  expect(kept.map(({ $ }) => $["android:name"].replace("android.permission.", "")).sort()).toEqual([
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "RECEIVE_BOOT_COMPLETED",
    "WRITE_CALENDAR",
  ]);
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("Android release builds drop INTERNET", async () => {
  expect(config.plugins).toContain("./plugins/withOfflineRelease");
  const platformProjectRoot = mkdtempSync(join(tmpdir(), "android-"));
  const configured = withOfflineRelease({});
  await configured.mods.android.dangerous({ ...configured, modRequest: { platformProjectRoot } });
  const manifest = readFileSync(join(platformProjectRoot, "app/src/release/AndroidManifest.xml"), "utf8");
  rmSync(platformProjectRoot, { recursive: true });
  expect(manifest).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
});

test("iOS asks for the calendar only, in both languages, and has no push entitlement", () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual(["NSCalendarsFullAccessUsageDescription", "NSCalendarsUsageDescription"]);
  for (const key of asked) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.ro.ios[key]).toMatch(/^Adaugă/);
  }
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("no hosted service is configured", () => {
  expect(config.updates).toEqual({ enabled: false });
  expect(config.extra?.eas).toBeUndefined();
});

test("lint refuses the network, upward imports and logs that could hold his text", () => {
  const code = [
    'import "@/src/shared/state/today";',
    'export { getExpoPushTokenAsync } from "expo-notifications";',
    'void fetch("/");',
    'navigator.sendBeacon("/");',
    "export const log = (text: string) => console.warn(text);",
  ].join("\n");
  const args = ["--stdin", "--stdin-filename", "src/shared/domain/locale.ts", "--format", "json"];
  let report = "[]";
  try {
    run("eslint/bin/eslint.js", args, { input: code });
  } catch (failure) {
    report = failure.stdout;
  }
  expect(JSON.parse(report)[0].messages.map(({ ruleId }) => ruleId)).toEqual([
    "import/no-restricted-paths",
    "no-restricted-imports",
    "no-restricted-globals",
    "no-restricted-properties",
    "no-restricted-syntax",
  ]);
});
