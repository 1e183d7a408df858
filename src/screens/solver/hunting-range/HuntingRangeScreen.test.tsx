import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton } from "../../../../test/actions";
import { openLoadEditor, renderSolverTool } from "../../../../test/flows/solver";

const renderHuntingRange = (options) => renderSolverTool("Hunting range", options);

/** The text after the colon of a key-value row, without its unit. */
const getRowValue = (label) => screen.getByLabelText(label).props["aria-label"].match(/: (\S+)/)[1];

// py-ballisticcalc gives a path of −16.5 mm at 25 m and −13.8 mm at 125 m.
it("shows the point-blank range of the current zero", async () => {
  await renderHuntingRange();
  expect(screen.getByText("Enter your limits")).toBeVisible();

  await fillFields({ "Vital diameter": "2.8" });

  expect(screen.getByLabelText(/^Point-blank range 2[6-9]–125 m$/)).toBeVisible();
});

// The energy holds past the 125 m of this zero, but not as far as the longest zero would reach.
it("names the limit of the current zero", async () => {
  await renderHuntingRange();

  await fillFields({ "Vital diameter": "2.8", "Minimum energy": "3380" });

  expect(screen.getByLabelText("Limit with your zero 125 m")).toBeVisible();
  expect(screen.getByText(/^Past that the shot falls below/)).toBeVisible();
});

// 175 gr at 518 m/s, the velocity at 600 m, has 1521 J.
it("shows where the energy falls below the minimum", async () => {
  await renderHuntingRange();

  await fillFields({ "Minimum energy": "1521" });

  expect(screen.getByLabelText("Energy holds to 600 m")).toBeVisible();
});

it.each([
  [/^Zero at/, "Zero distance"],
  [/^Or height at 100 m/, "Zero height"],
])("gives the promised range once %s is entered as the %s", async (row, field) => {
  await renderHuntingRange();
  await fillFields({ "Vital diameter": "15" });
  const expectedFarM = Number(getRowValue(/^Range with that zero/).split("–")[1]);
  const zeroText = getRowValue(row);

  await openLoadEditor();
  await fillFields({ [field]: zeroText });
  await pressButton("Save load");

  const [, farText] = screen.getByLabelText(/^Point-blank/).props["aria-label"].match(/–(\d+)/);
  expect(Number(farText)).toBeGreaterThanOrEqual(expectedFarM);
});

it.each([
  [{ distance: { text: "300", unit: "m" } }, {}, /^The range ends early/],
  [{}, { "Minimum energy": "5000" }, /below your minimum energy at the muzzle/],
  [{}, { "Vital diameter": "100" }, "Enter a diameter from 0.5 to 60 cm."],
])("explains the zero %j with the limits %j", async (zero, texts, expectedMessage) => {
  await renderHuntingRange({ zero });

  await fillFields({ "Vital diameter": "15", ...texts });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it("keeps the limits for the next visit", async () => {
  await renderHuntingRange();
  await fillFields({ "Vital diameter": "15" });

  await pressButton("Back");
  await pressButton("All");
  await pressButton(/^Hunting range/);

  expect(getField("Vital diameter")).toHaveDisplayValue("15");
});
