import { screen } from "@testing-library/react-native";

import { createChargesAtHeights } from "../../../../test/factories/loadTest";
import { exportReportHtml, renderResult } from "../../../../test/flows/loadDevelopment";

const createGroup = (heightMm) => ({
  shots: [
    { velocity: 790, impact: [-10, heightMm - 10] },
    { velocity: 800, impact: [0, heightMm + 10] },
    { velocity: 810, impact: [10, heightMm] },
  ],
});

it.each([
  [/centres move no more than shot-to-shot scatter/, { charges: [0, 2, 4].map(createGroup) }],
  [
    /Over the whole test, the group centres move more than shot-to-shot/,
    { charges: [0, 80, 160].map(createGroup) },
  ],
  [
    /One shot per charge cannot tell/,
    { type: "ladder", charges: createChargesAtHeights([0, 9, 20]) },
  ],
])("states %s on screen and in the report", async (expected, options) => {
  const { services } = await renderResult(options);

  expect(screen.getByText(expected)).toBeVisible();
  expect(await exportReportHtml(services)).toMatch(expected);
});

it("leaves a charge with pressure signs out of the verdict", async () => {
  await renderResult({
    charges: [...[0, 2, 4].map(createGroup), { ...createGroup(300), hasPressureSigns: true }],
  });

  expect(screen.getByText(/the charges may all shoot alike/)).toBeVisible();
});

it("gives no verdict without a node", async () => {
  await renderResult({ charges: [0, 80].map(createGroup) });

  expect(screen.queryByText(/shot-to-shot scatter/)).toBeNull();
});

// Chi-square quantiles at 95% and 5%: 5.991 and 0.1026 for 2 degrees of freedom, 9.488 and 0.7107
// for 4. The mean radius is 10 mm × 1.2533 / 0.9400, where the divisor is c4.
it("shows SD and mean radius with their 90% intervals on screen and in the report", async () => {
  const { services } = await renderResult({ charges: [createGroup(0)] });

  expect(
    screen.getByLabelText(
      "Charge 41.0 gr, SD 10.0 m/s, 90% range 5.8–44.2 m/s, Expected radius 13.3 mm, 90% range 8.7–31.6 mm",
    ),
  ).toBeVisible();
  expect(await exportReportHtml(services)).toContain(
    "<td>10.0</td><td>5.8–44.2</td><td>13.3</td><td>8.7–31.6</td>",
  );
});

it("omits the figures that need two shots from a one-shot Ladder", async () => {
  await renderResult({ type: "ladder", charges: [{ shots: [{ velocity: 800, impact: [0, 9] }] }] });

  expect(screen.getByLabelText("Charge 41.0 gr, No. 1, Avg 800 m/s, Height 9.0 mm")).toBeVisible();
  expect(screen.queryByText("What the numbers prove")).toBeNull();
});
