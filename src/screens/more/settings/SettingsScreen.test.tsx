import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  openTab,
  pressButton,
  pressSegment,
  pressSwitch,
  selectOption,
} from "../../../../test/actions";
import { failWritesAfter } from "../../../../test/factories/database";
import { renderMoreScreen } from "../../../../test/flows/more";
import { Database } from "../../../services/storage";

const renderSettings = (renderOptions) => renderMoreScreen(/^Settings/, renderOptions);
const readPreferences = (services) => new Database(services).store.getState().preferences;

const openNewRifle = async () => {
  await openTab("Solver");
  await pressButton("Add rifle");
};

it("starts with metric units, Phosphor and every switch off", async () => {
  await renderSettings();

  expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Phosphor" })).toBeChecked();
  expect(screen.queryAllByRole("switch", { checked: true })).toEqual([]);
});

it("stores each choice at once", async () => {
  const { services } = await renderSettings();

  await pressSegment("Imperial");
  await pressSegment("System");
  await pressSwitch("Scanlines");

  expect(readPreferences(services)).toMatchObject({
    unitSystem: "imperial",
    theme: "system",
    hasScanlines: true,
  });
});

it("keeps the old choice and shows an error when the write fails", async () => {
  const { services } = await renderSettings();
  failWritesAfter(services.keyValueStore, 0);

  await pressSegment("Imperial");

  expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
  expect(screen.getByText(/^That couldn't be saved/)).toBeVisible();
});

describe("click default", () => {
  it("gives a new rifle 0.25 after a change to MOA", async () => {
    await renderSettings();
    await selectOption("Click unit", "MOA");

    await openNewRifle();

    expect(getField("Click value")).toHaveDisplayValue("0.25");
  });

  it("stores a value typed with a decimal comma and keeps the typed text", async () => {
    const { services } = await renderSettings();

    await fillFields({ "Click value": "0,05" });

    expect(readPreferences(services).defaultClickValue).toEqual({ text: "0.05", unit: "MIL" });
    expect(getField("Click value")).toHaveDisplayValue("0,05");
  });

  it("does not store the valid prefix of an invalid value", async () => {
    const { services } = await renderSettings();

    await fillFields({ "Click value": "1" });
    await fillFields({ "Click value": "15" });

    expect(screen.getByText("Enter a click value from 0.01 to 1 MIL.")).toBeVisible();
    expect(readPreferences(services).defaultClickValue).toEqual({ text: "0.1", unit: "MIL" });
  });

  it("keeps a changed unit when the text typed after it is invalid", async () => {
    const { services } = await renderSettings();
    await selectOption("Click unit", "MOA");

    await fillFields({ "Click value": "" });

    expect(readPreferences(services).defaultClickValue).toEqual({ text: "0.25", unit: "MOA" });
  });
});

describe("app lock", () => {
  it.each([
    ["authenticated", true],
    ["cancelled", false],
    ["failed", false],
    ["no-passcode", false],
  ])("switching on with the result %s stores %s", async (result, expected) => {
    const { services } = await renderSettings({ failures: { biometrics: result } });

    await pressSwitch("App lock");

    expect(readPreferences(services).isAppLockEnabled).toBe(expected);
  });

  it.each([
    ["failed", /^The phone couldn't confirm/],
    ["no-passcode", /^App lock needs a passcode/],
  ])("explains the result %s", async (result, expectedMessage) => {
    await renderSettings({ failures: { biometrics: result } });

    await pressSwitch("App lock");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it.each([
    ["authenticated", false],
    ["cancelled", true],
    ["failed", true],
    ["no-passcode", false],
  ])("switching off with the result %s stores %s", async (result, expected) => {
    const { services } = await renderSettings();
    await pressSwitch("App lock");
    jest.spyOn(services.biometrics, "authenticateOwner").mockResolvedValue(result);

    await pressSwitch("App lock");

    expect(readPreferences(services).isAppLockEnabled).toBe(expected);
  });
});
