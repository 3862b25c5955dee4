// In a terminal Expo shows its QR code and menu. Elsewhere it runs headless, and so downloads no debugger.
import { spawnSync } from "node:child_process";

const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), "start", ...process.argv.slice(2)], {
  stdio: "inherit",
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
    ...process.env,
  },
});

process.exit(status);
