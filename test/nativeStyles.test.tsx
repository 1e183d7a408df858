import { screen } from "@testing-library/react-native";
import { execFileSync } from "node:child_process";
import { Platform, processColor, StyleSheet } from "react-native";
import { getWarnings, registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { addSampleData } from "../dev/sample-data/addSampleData";
import { FONT_FAMILIES, PALETTES } from "../src/theme";
import { openTab, pressButton, pressSegment } from "./actions";
import { renderApp } from "./renderApp";

// Other tests ignore `className`, and the preview uses the browser's CSS. These tests run the
// compiler and the runtime that NativeWind uses on a phone.

/** It removes the browser's focus ring, which a phone does not draw. */
const BROWSER_ONLY_CLASS_NAME = "outline-none";

/** A tab, and the buttons that are pressed from it. */
const ROUTES = [
  ["Solver", [/^Air/, "Done", "Table", "Back", "Target"]],
  ["Solver", [/^Selected load/, "Edit load", "Add a multi-BC band", "Save load", "Back"]],
  ["Load Dev", [/^OCW · Powder B/, "Resume recording", "Next charge", "Save charge"]],
  ["Log", [/^Heath Range.*MOA/, "Edit session"]],
  ["Tools", [/^Wind Effect/, /^600 m, 4 m\/s/]],
];

const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "src/theme/global.css", "--no-autoprefixer"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
);

const renderSample = () =>
  renderApp({ addRecords: (database) => addSampleData(database, "sample") });

const listTextStyles = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === "Text" || type === "TextInput").map(
    ({ props }) => StyleSheet.flatten(props.style),
  );

const listForeignColors = (styles, palette) => {
  const paletteColors = Object.values(palette).map(processColor);
  return styles.filter(({ color }) => !paletteColors.includes(processColor(color)));
};

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  // The runtime reports a component that it had to remount with `console.log`.
  jest.spyOn(console, "log").mockImplementation(console.error);
});

it.each(ROUTES)("resolves the classes of the %s tab through %p", async (tabName, buttonNames) => {
  await renderSample();
  await openTab(tabName);
  const textStyles = [];

  for (const name of buttonNames) {
    await pressButton(name);
    textStyles.push(...listTextStyles());
  }

  expect([...getWarnings().keys()].filter((name) => name !== BROWSER_ONLY_CLASS_NAME)).toEqual([]);
  expect(listForeignColors(textStyles, PALETTES.phosphor)).toEqual([]);
});

it("sets all text in the bundled fonts", async () => {
  await renderSample();

  const fontFamilies = listTextStyles().map(({ fontFamily }) => fontFamily);

  expect(new Set(fontFamilies)).toEqual(new Set(Object.values(FONT_FAMILIES)));
});

it("applies a new theme to mounted screens", async () => {
  await renderSample();
  await openTab("More");
  await pressButton(/^Settings/);

  await pressSegment("Night");
  await pressButton("Back");
  await openTab("Solver");

  expect(listForeignColors(listTextStyles(), PALETTES.night)).toEqual([]);
});
