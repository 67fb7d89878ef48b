import { chromium } from "@playwright/test";
import { lightColors } from "../src/theme/colors";
import { chromiumOptions } from "./chromium";

const SUN = "#FFC53D";

/** The noon sun behind a parasol, in a 100 × 100 box. */
function mark(sun: string): string {
  const canopy = "M8 66a42 34 0 0 1 84 0q-14-10-28 0q-14-10-28 0q-14-10-28 0z";
  const rays = [-72, -36, 0, 36, 72].map(
    (angle) => `<path d="M50 3v6" transform="rotate(${angle} 50 32)"/>`,
  );
  return `
    <mask id="behind"><rect width="100" height="50" fill="white"/><path d="${canopy}" stroke="black" stroke-width="8"/></mask>
    <g mask="url(#behind)" fill="${sun}" stroke="${sun}" stroke-width="4.5" stroke-linecap="round">
      <circle cx="50" cy="32" r="14.5"/>${rays.join("")}
    </g>
    <path d="${canopy}" fill="white" stroke="white" stroke-width="2" stroke-linejoin="round"/>
    <path d="M50 58v37" stroke="white" stroke-width="5" stroke-linecap="round"/>`;
}

const band = `linear-gradient(135deg, ${lightColors.band.join(", ")})`;

// Android crops adaptive icons to their middle, hence the smaller share.
const ICONS = [
  { name: "icon", size: 1024, share: 0.66, sun: SUN, background: band },
  { name: "adaptive-icon", size: 1024, share: 0.5, sun: SUN, background: "none" },
  { name: "monochrome-icon", size: 1024, share: 0.5, sun: "white", background: "none" },
  { name: "notification-icon", size: 96, share: 0.92, sun: "white", background: "none" },
  { name: "mark", size: 192, share: 1, sun: SUN, background: "none" },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, share, sun, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg viewBox="0 0 100 100" width="${size * share}">${mark(sun)}</svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

void buildIcons();
