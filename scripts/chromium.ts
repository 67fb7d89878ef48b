import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** The machine's own Chromium: `CHROMIUM_PATH`, or `chromium` on the PATH. */
export const chromiumOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
};
