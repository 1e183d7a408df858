import { screen } from "@testing-library/react-native";

import { SUPPRESSOR_OFFSET } from "../../../dev/sample-data/sampleOffsets";
import { fillFields, pressButton, pressSwitch } from "../../../test/actions";
import { openLoadEditor, renderSolver } from "../../../test/flows/solver";

const CHIP_TEXT = "Suppressor: 0.3 MIL low, 0.2 right";

const activateOffset = async () => {
  await renderSolver({ load: { offsets: [SUPPRESSOR_OFFSET] } });
  await pressButton(/^Selected load/);
  await pressSwitch("Suppressor");
  await pressButton("Done");
};

// Without an offset, py-ballisticcalc gives 4.67 MIL up and 1.33 MIL right.
it("dials further up and less right for an offset that is low and right", async () => {
  await activateOffset();

  expect(screen.getByLabelText(/^Drop · dial UP: 5.0 MIL/)).toBeVisible();
  expect(screen.getByLabelText(/^Windage · RIGHT: 1.1 MIL/)).toBeVisible();
  expect(screen.getByText(CHIP_TEXT)).toBeVisible();
});

it("adds a zero to the left, entered in the load editor, to the offset", async () => {
  await activateOffset();
  await openLoadEditor();

  await fillFields({ "Zero sideways": "-50" });
  await pressButton("Save load");

  expect(screen.getByLabelText(/^Windage · RIGHT: 1.6 MIL/)).toBeVisible();
});

it("lists the offset among the parts of the correction", async () => {
  await activateOffset();
  await pressButton("All");
  await pressButton(/^Shot details/);

  expect(screen.getByLabelText("Offset: U 0.30")).toBeVisible();
  expect(screen.getByLabelText("Offset: L 0.20")).toBeVisible();
});

it.each([[["Target"]], [["All", /^Hunting range/]]])("shows the chip after %p", async (names) => {
  await activateOffset();
  for (const name of names) await pressButton(name);

  expect(screen.getByText(CHIP_TEXT)).toBeVisible();
});
