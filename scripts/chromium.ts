import { execFileSync } from "node:child_process";

/** Launch options for the Chromium on PATH, or the one that the CHROMIUM variable names. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  args: ["--disable-quic"],
};
