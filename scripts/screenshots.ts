import { chromium } from "@playwright/test";
import { chromiumOptions } from "./chromium";
import { PHONE_BROWSER, servePreview } from "./preview-server";

const SETTLE_MS = 600;

const SHOTS = [
  { name: "today", opener: "[data-testid=tab-today]", colorScheme: "light" },
  { name: "timeline", opener: "[data-testid=tab-timeline]", colorScheme: "light" },
  { name: "hydration", opener: "[data-testid=tab-hydration]", colorScheme: "dark" },
  { name: "diary", opener: "[data-testid=tab-diary]", colorScheme: "light" },
  { name: "emergency", opener: "role=button[name='Emergency']", colorScheme: "light" },
] as const;

async function takeScreenshots(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({ ...PHONE_BROWSER, deviceScaleFactor: 1.5 });
  await page.goto(`${await servePreview()}/?sample=week&time=2027-07-02T13:20`);
  await page.addStyleTag({ content: "[aria-label='Dev control'] { display: none }" });

  for (const { name, opener, colorScheme } of SHOTS) {
    await page.emulateMedia({ colorScheme });
    await page.locator(opener).click();
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
}

void takeScreenshots();
