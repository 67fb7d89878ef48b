import { test as base, expect } from "@playwright/test";
import { servePreview } from "../../scripts/preview-server";

export const test = base.extend({
  // Playwright reads a fixture's needs from its destructuring, so the pattern must be there.
  baseURL: async ({ browserName: _ }, provide) => provide(await servePreview()),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await provide(page);
    expect(errors).toEqual([]);
  },
  tap: ({ page }, provide) => provide((name) => page.getByRole("button", { name }).click()),
});
