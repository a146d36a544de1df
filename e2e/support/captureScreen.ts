import path from "node:path";

import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../screenshots");

type Variant = {
  name: string;
  colorScheme: "light" | "dark";
  size: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
};

const STANDARD_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 };
const SMALL_PHONE = { size: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 }, fontScale: 1.3 };
const LARGE_PHONE = { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 }, fontScale: 1 };

// The standard light variant is last, so that a test continues in it.
const VARIANTS: Variant[] = [
  { name: "small", colorScheme: "light", ...SMALL_PHONE },
  { name: "large", colorScheme: "dark", ...LARGE_PHONE },
  { name: "dark", colorScheme: "dark", ...STANDARD_PHONE },
  { name: "light", colorScheme: "light", ...STANDARD_PHONE },
];

/** Imitates the system text size, which react-native-web ignores. */
function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    document.getElementById("text-scale")?.remove();
    if (scale === 1) return;
    const rules = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea")].map(
      (element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaledLineHeight = lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`;
        element.dataset.textIndex = `${index}`;
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledLineHeight} !important }`;
      },
    );
    document.head.insertAdjacentHTML("beforeend", `<style id="text-scale">${rules.join("")}</style>`);
  }, fontScale);
}

/** Resolves once `onLayout` callbacks, and the renders they cause, have had time to run. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Saves the current screen as e2e/screenshots/VARIANT/`name`.png in every variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  for (const variant of VARIANTS) {
    await scaleText(page, 1);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.size);
    await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
    await waitForLayout(page);
    await scaleText(page, variant.fontScale);
    await waitForLayout(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`), animations: "disabled" });
  }
}
