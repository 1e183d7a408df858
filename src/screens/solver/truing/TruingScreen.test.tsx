import { screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton, pressSegment } from "../../../../test/actions";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { createRifleFile } from "../../../../test/factories/rifleFile";
import { sendText } from "../../../../test/flows/incomingFiles";
import { renderSolver, renderSolverTool } from "../../../../test/flows/solver";

const renderTruing = (options) => renderSolverTool("Truing", options);

/** Berger's calculator gives 11.92 MIL at 1000 yd for a G7 BC of 0.243 at 792.48 m/s. */
const renderBergerShot = async ({ velocityText = "792.48", bc = "0.243" }) => {
  const view = await renderTruing({
    rifle: { sightHeight: { text: "1.75", unit: "in" } },
    load: { bc, muzzleVelocity: { text: velocityText, unit: "m/s" } },
    zero: { distance: { text: "100", unit: "yd" } },
    fields: { distance: "914.4" },
  });
  await fillFields({ "Elevation that hit": "11.92" });
  return view;
};

const getApplyButton = () => screen.getByRole("button", { name: "Apply to load" });

it("makes the solver agree with the hit after the confirmation", async () => {
  await renderBergerShot({ velocityText: "810" });
  expect(screen.getByLabelText("Before 810 m/s")).toBeVisible();
  expect(screen.getByLabelText(/^After 79[23](\.\d)? m\/s$/)).toBeVisible();

  await pressButton("Apply to load");
  await pressButton("Apply");

  expect(screen.getByLabelText(/^Drop · dial UP: 11\.9 MIL/)).toBeVisible();
});

it("changes nothing without the confirmation", async () => {
  const { services } = await renderBergerShot({ velocityText: "810" });

  await pressButton("Apply to load");
  await pressButton("Cancel");

  expect(listStoredRecords(services, "loads")).toMatchObject([{ muzzleVelocity: { text: "810" } }]);
});

it("keeps the earlier BC in the zero history", async () => {
  const { services } = await renderBergerShot({ bc: "0.270" });

  await pressSegment("BC");
  await pressButton("Apply to load");
  await pressButton("Apply");

  expect(listStoredRecords(services, "zeros")).toMatchObject([
    { bc: "0.270", isLast: false },
    { bc: "0.243", isLast: true, distance: { text: "100", unit: "yd" } },
  ]);
});

it("keeps the fields when the write fails", async () => {
  const { services } = await renderBergerShot({ velocityText: "810" });
  failWritesAfter(services.keyValueStore, 0);

  await pressButton("Apply to load");
  await pressButton("Apply");

  expect(screen.getByText(/^That couldn't be saved/)).toBeVisible();
  expect(getField("Elevation that hit")).toHaveDisplayValue("11.92");
});

it("refuses an implausible hit with its likely causes", async () => {
  await renderTruing();

  await fillFields({ "Elevation that hit": "16" });

  expect(screen.getByText(/^No muzzle velocity within 5% of yours/)).toBeVisible();
  expect(screen.getByText(/^MIL and MOA are mixed up/)).toBeVisible();
  expect(getApplyButton()).toBeDisabled();
});

it("refuses a distance near the zero or past the limit", async () => {
  await renderTruing();

  await fillFields({ "Distance shot": "120", "Elevation that hit": "0.1" });
  expect(screen.getByText(/^At 120 m the muzzle velocity hardly changes/)).toBeVisible();

  await fillFields({ "Distance shot": "2001" });
  expect(screen.getByText("Enter a distance from 1 to 2000 m.")).toBeVisible();
});

it("goes back to the measured velocity with one press", async () => {
  const [measured, trued] = ["823", "850"].map((text) => ({ text, unit: "m/s" }));
  const { services } = await renderTruing({ load: { velocityTruing: { measured, trued } } });
  expect(screen.getByLabelText("Measured velocity 823 m/s")).toBeVisible();

  await pressButton("Use measured velocity");

  expect(listStoredRecords(services, "loads")[0].muzzleVelocity.text).toBe("823");
});

// py-ballisticcalc gives 4.67 MIL at 600 m, for which 4.7 is the nearest click.
it("offers no change for a hit with the solver's own setting", async () => {
  await renderTruing();

  await fillFields({ "Elevation that hit": "4.7" });

  expect(screen.getByText("The solver already agrees with that hit.")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Apply to load" })).toBeNull();
});

it("keeps a typed distance and the choice of BC while the air is retyped", async () => {
  await renderTruing();
  await fillFields({ "Distance shot": "900" });
  await pressSegment("BC");

  await pressButton("Set the air");
  await fillFields({ Temperature: "" });
  await fillFields({ Temperature: "30" });
  await pressButton("Done");

  expect(getField("Distance shot")).toHaveDisplayValue("900");
  expect(screen.getByRole("radio", { name: "BC" })).toBeChecked();
});

it("resets its fields when another load is selected while it is open", async () => {
  const { services } = await renderSolver();
  await openTab("Tools");
  await pressButton(/^Truing,/);
  await fillFields({ "Distance shot": "800", "Elevation that hit": "8" });

  await sendText(services, JSON.stringify(createRifleFile()));
  await pressButton("Add rifle");
  await pressButton("Use in the Solver");
  await openTab("Tools");
  await pressButton("Back");

  expect(getField("Distance shot")).toHaveDisplayValue("600");
  expect(getField("Elevation that hit")).toHaveDisplayValue("");
});

it("asks for the elevation in the unit of the scope", async () => {
  await renderTruing({ rifle: { clickValue: { text: "0.25", unit: "MOA" } } });

  expect(screen.getByText("Enter what hit")).toBeVisible();
  expect(getField("Elevation that hit unit: MOA")).toBeVisible();
  expect(getApplyButton()).toBeDisabled();
});
