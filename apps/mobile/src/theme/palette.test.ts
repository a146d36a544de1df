import { describe, expect, it } from "vitest";

import palette from "./palette.json";

type PaletteToken = keyof typeof palette.light;

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_BACKGROUNDS: PaletteToken[] = ["background", "surface", "surface-muted"];
const NEUTRAL_FOREGROUNDS: PaletteToken[] = [
  "text",
  "text-muted",
  "accent-text",
  "route",
  "success",
  "warning",
  "danger",
];

const TEXT_PAIRS: [PaletteToken, PaletteToken][] = [
  ...NEUTRAL_FOREGROUNDS.flatMap((foreground) =>
    NEUTRAL_BACKGROUNDS.map((background): [PaletteToken, PaletteToken] => [foreground, background]),
  ),
  ["text", "surface-raised"],
  ["danger", "surface-raised"],
  ["warning", "surface-raised"],
  ["text-muted", "surface-raised"],
  ["text-inverse", "text"],
  ["text-inverse", "danger"],
  ["on-accent", "accent"],
  ["accent-text", "accent-muted"],
  ["route", "route-muted"],
  ["success", "success-muted"],
  ["warning", "warning-muted"],
  ["danger", "danger-muted"],
  ["on-hero", "hero"],
  ["on-hero-muted", "hero"],
];

const NAVIGATOR_TEXT_PAIRS: [PaletteToken, PaletteToken][] = [
  ["navigator-text", "navigator-background"],
  ["navigator-text", "navigator-short-leg"],
  ["navigator-hazard-text", "navigator-background"],
  ["navigator-on-hazard", "navigator-hazard"],
  ["navigator-on-heading", "navigator-heading"],
];

it("defines the same tokens for light and dark", () => {
  expect(Object.keys(palette.dark)).toEqual(Object.keys(palette.light));
});

describe.each(["light", "dark"] as const)("the %s scheme", (scheme) => {
  const colors = palette[scheme];

  it.each(TEXT_PAIRS)("gives %s on %s a contrast of at least 4.5", (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(NAVIGATOR_TEXT_PAIRS)("gives %s on %s a contrast of at least 7", (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(7);
  });
});
