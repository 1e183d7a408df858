import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest } from "../../../../test/factories/loadTest";
import { addProfile } from "../../../../test/factories/profile";
import { openLoadTest, renderLoadTestList } from "../../../../test/flows/loadDevelopment";

const createCharge = (velocity, heightMm) => ({
  shots: [
    { velocity, impact: [0, heightMm - 2] },
    { velocity: velocity + 3, impact: [4, heightMm + 2] },
  ],
});

const addRecords = (database) => {
  addProfile(database, {
    load: {
      powderSensitivity: { text: "0.5", unit: "m/s/°C" },
      powderTemperature: { text: "30", unit: "°C" },
    },
  });
  addLoadTest(database, {
    status: "recorded",
    distance: { text: "200", unit: "m" },
    charges: [
      createCharge(790, 10),
      createCharge(800, 12),
      createCharge(810, 14),
      { ...createCharge(820, 30), hasPressureSigns: true },
      createCharge(830, 50),
    ],
  });
};

const renderTestResult = async () => {
  const { services } = await renderLoadTestList({ addRecords });
  await openLoadTest();
  return { services };
};

const openNodeCharge = () => pressButton(/^Use this charge, 41\.3 gr/);

const findNewLoad = (services) =>
  listStoredRecords(services, "loads").find(({ id }) => id !== "load-1");

it("adds a load with the measured velocity and leaves the tested load unchanged", async () => {
  const { services } = await renderTestResult();
  const [testedLoad] = listStoredRecords(services, "loads");

  await openNodeCharge();
  await fillFields({ "Zero height": "0" });
  await pressButton("Save load");

  expect(listStoredRecords(services, "loads")).toContainEqual(testedLoad);
  expect(findNewLoad(services)).toMatchObject({
    name: "41.3 gr Powder A · 175 gr match",
    originLoadId: "load-1",
    muzzleVelocity: { text: "801.5", unit: "m/s" },
    bc: "0.250",
  });
});

it("shows the new load's recipe and measured SD, and links to its test", async () => {
  await renderTestResult();

  await openNodeCharge();
  await fillFields({ "Zero height": "0" });
  await pressButton("Save load");

  expect(screen.getByLabelText("Charge: 41.3 gr")).toBeVisible();
  expect(screen.getByLabelText("SD 2.1 m/s")).toBeVisible();
  await pressButton(/^OCW, .*41\.3 gr$/);
  expect(screen.getByRole("button", { name: /^Use this charge, 41\.3 gr/ })).toBeVisible();
});

it("copies no powder temperature values", async () => {
  await renderTestResult();

  await openNodeCharge();

  expect(getField("Change per degree")).toHaveDisplayValue("");
  expect(getField("Measured at")).toHaveDisplayValue("");
});

it("blocks saving until the zero height is entered", async () => {
  const { services } = await renderTestResult();

  await openNodeCharge();
  await pressButton("Save load");

  expect(screen.getByText(/^Enter a zero height/)).toBeVisible();
  expect(findNewLoad(services)).toBeUndefined();
});

it("takes the zero from the group centre on request", async () => {
  await renderTestResult();

  await pressButton(/^Charge 41\.6 gr/);
  await pressButton("Use this charge");
  await pressButton(/^Zero as shot in the test/);

  expect(getField("Zero distance")).toHaveDisplayValue("200");
  expect(getField("Zero height")).toHaveDisplayValue("14.0");
});

it("stores no load when the editor is discarded", async () => {
  const { services } = await renderTestResult();

  await openNodeCharge();
  await fillFields({ "Zero height": "0" });
  await pressButton("Back");
  await pressButton("Discard");

  expect(findNewLoad(services)).toBeUndefined();
});

it.each([/^Charge 41\.9 gr/, /^Charge 42\.2 gr/])(
  "is not offered for %s, at or above pressure signs",
  async (rowName) => {
    await renderTestResult();

    await pressButton(rowName);

    expect(screen.getByText(/can't become a load/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Use this charge" })).toBeNull();
  },
);
