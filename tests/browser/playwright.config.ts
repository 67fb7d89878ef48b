import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "../../scripts/chromium";
import { PHONE_BROWSER } from "../../scripts/preview-server";

export default defineConfig({
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE_BROWSER, launchOptions: chromiumOptions },
});
