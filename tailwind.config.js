const path = require("node:path");

const { FONT_FAMILIES } = require("./src/theme/fonts");
const { PALETTES } = require("./src/theme/palettes");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(PALETTES.phosphor).map((token) => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
    },
    // On phones, NativeWind's preset extends `mono`, which only another extension overrides.
    extend: { fontFamily: FONT_FAMILIES },
    fontSize: {
      readout: ["50px", "60px"],
      title: ["34px", "38px"],
      subtitle: ["32px", "34px"],
      value: ["22px", "30px"],
      heading: ["22px", "24px"],
      label: ["18px", "20px"],
      field: ["17px", "24px"],
      table: ["15px", "21px"],
      body: ["14px", "21px"],
      caption: ["12px", "18px"],
    },
  },
};
