const path = require("node:path");
const plugin = require("tailwindcss/plugin");

const fontFamilies = require("./src/theme/fontFamilies.json");
const palette = require("./src/theme/palette.json");

/** Converts "#FF7A1A" to "255 122 26", the form that Tailwind's opacity modifiers need. */
function convertHexToChannels(hexColor) {
  return [1, 3, 5].map((offset) => Number.parseInt(hexColor.slice(offset, offset + 2), 16)).join(" ");
}

function createColorVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([token, hex]) => [`--${token}`, convertHexToChannels(hex)]));
}

const tokenColors = Object.keys(palette.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]);

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  safelist: ["dark"],
  presets: [require("nativewind/preset")],
  theme: {
    // Replaces Tailwind's palette, so that a component can name only a semantic token.
    colors: { transparent: "transparent", ...Object.fromEntries(tokenColors) },
    extend: { fontFamily: fontFamilies },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ":root": createColorVariables(palette.light), ".dark:root": createColorVariables(palette.dark) }),
    ),
  ],
};
