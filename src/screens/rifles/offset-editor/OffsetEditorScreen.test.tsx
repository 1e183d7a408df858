import { screen } from "@testing-library/react-native";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { fillFields, pressButton, pressSegment, pressSwitch } from "../../../../test/actions";
import { openRifleDetail, renderSolver } from "../../../../test/flows/solver";

const openLoadDetail = async () => {
  await renderSolver({ load: { offsets: [SUPPRESSOR_OFFSET] } });
  await openRifleDetail();
  await pressButton(/^175 gr match/);
};

it("adds an offset with the side of each axis", async () => {
  await openLoadDetail();
  await pressButton("Add offset");
  await fillFields({ Name: "Cold bore", Height: "0,2", Sideways: "0.1" });
  await pressSegment("Left");

  await pressButton("Save offset");

  expect(screen.getByText("0.2 MIL high, 0.1 left")).toBeVisible();
});

it("refuses a second offset of the same name", async () => {
  await openLoadDetail();
  await pressButton("Add offset");
  await fillFields({ Name: "suppressor" });

  await pressButton("Save offset");

  expect(screen.getByText("This load has an offset of that name. Choose another.")).toBeVisible();
});

it("keeps the side and the switch of an edited offset", async () => {
  await openLoadDetail();
  await pressSwitch("Suppressor");
  await pressButton("Edit Suppressor");
  await fillFields({ Height: "0.4" });

  await pressButton("Save offset");

  expect(screen.getByText("0.4 MIL low, 0.2 right")).toBeVisible();
  expect(screen.getByRole("switch", { name: "Suppressor" })).toBeChecked();
});

it("deletes an offset after asking", async () => {
  await openLoadDetail();
  await pressButton("Edit Suppressor");

  await pressButton("Delete offset");
  await pressButton("Delete");

  expect(screen.getByText(/^Does a suppressor or a cold bore/)).toBeVisible();
});
