import { screen, within } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { StatusBar, useColorScheme } from "react-native";

import { openTab, pressSegment, pressSwitch } from "../../test/actions";
import { renderMoreScreen } from "../../test/flows/more";
import { PALETTES } from "../theme";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

it.each([
  ["Phosphor", "light", { rootColor: "#0a0a0a", override: "dark", barStyle: "light-content" }],
  ["Daylight", "dark", { rootColor: "#f6f7f0", override: "light", barStyle: "dark-content" }],
  ["Night", "light", { rootColor: "#000000", override: "dark", barStyle: "light-content" }],
  ["System", "light", { rootColor: "#f6f7f0", override: "system", barStyle: "dark-content" }],
  ["System", "dark", { rootColor: "#0a0a0a", override: "system", barStyle: "light-content" }],
])("applies %s to native views on a device in %s mode", async (label, systemScheme, expected) => {
  useColorScheme.mockReturnValue(systemScheme);
  const setColorScheme = jest.spyOn(colorScheme, "set");
  await renderMoreScreen(/^Settings/);

  await pressSegment(label);

  expect({
    rootColor: setBackgroundColorAsync.mock.lastCall[0],
    override: setColorScheme.mock.lastCall[0],
    barStyle: screen.UNSAFE_getByType(StatusBar).props.barStyle,
  }).toEqual(expected);
});

it.each([
  ["Night", "light"],
  ["Daylight", "dark"],
])("gives Android's navigation bar, under %s, %s buttons", async (label, expectedStyle) => {
  await renderMoreScreen(/^Settings/);

  await pressSegment(label);

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});

it("recolours the icons of a screen that was covered during the change", async () => {
  await renderMoreScreen(/^Settings/);
  await pressSegment("Night");

  await openTab("Solver");

  const icons = within(screen.getByLabelText("Add rifle")).UNSAFE_getAllByType("LucideIcon");
  expect(new Set(icons.map(({ props }) => props.color))).toEqual(
    new Set([PALETTES.night.background]),
  );
});

it("draws scanlines only after they are switched on", async () => {
  const queryScanlines = () => screen.queryByTestId("scanlines", { includeHiddenElements: true });
  await renderMoreScreen(/^Settings/);
  expect(queryScanlines()).toBeNull();

  await pressSwitch("Scanlines");

  expect(queryScanlines()).toBeOnTheScreen();
});
