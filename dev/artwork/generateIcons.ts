// Renders the app icon, adaptive icon and splash image from logo.svg.
// Usage: CHROMIUM_PATH=$(which chromium) npx tsx dev/artwork/generateIcons.ts
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

const ASSET_DIRECTORY = "apps/mobile/assets";
const SIZE_PX = 1024;

const logo = readFileSync(`${ASSET_DIRECTORY}/logo.svg`, "utf8");
const images = {
  // iOS applies its own mask and rejects transparent corners.
  "icon.png": logo.replace('rx="24"', ""),
  // Android crops the foreground to the central two thirds and supplies the background colour.
  "adaptive-icon.png": logo.replace(/<rect[^>]*>/, "").replace('viewBox="0 0 100 100"', 'viewBox="-30 -30 160 160"'),
  "splash-icon.png": logo,
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, svg] of Object.entries(images)) {
    await page.setContent(`<body style="margin: 0; line-height: 0">${svg}</body>`);
    await page.screenshot({ path: `${ASSET_DIRECTORY}/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
