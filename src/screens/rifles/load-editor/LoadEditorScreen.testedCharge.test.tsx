import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { renderResult } from "../../../../test/flows/loadDevelopment";

const createCharge = (velocity, heightMm) => ({
  shots: [
    { velocity, impact: [0, heightMm - 2] },
    { velocity: velocity + 3, impact: [4, heightMm + 2] },
  ],
});

const renderTestResult = () =>
  renderResult({
    distance: { text: "200", unit: "m" },
    charges: [
      createCharge(790, 10),
      createCharge(800, 12),
      createCharge(810, 14),
      { ...createCharge(820, 30), hasPressureSigns: true },
      createCharge(830, 50),
    ],
  });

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

it("warns of a mistyped velocity in the charge's average", async () => {
  await renderResult({ charges: [790, 80, 810].map((velocity) => createCharge(velocity, 10)) });

  await openNodeCharge();

  expect(screen.getByText("A velocity is far from the others: check 41.3 gr.")).toBeVisible();
});

it("is not offered above pressure signs", async () => {
  await renderTestResult();

  await pressButton(/^Charge 42\.2 gr/);

  expect(screen.getByText(/can't become a load/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Use this charge" })).toBeNull();
});
