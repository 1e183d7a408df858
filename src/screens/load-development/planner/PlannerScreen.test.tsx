import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { renderLoadTest, renderLoadTestList } from "../../../../test/flows/loadDevelopment";

const renderFilledPlanner = async (textsByLabel) => {
  const view = await renderLoadTestList();
  await pressButton("New test");
  await fillFields({
    Powder: "Powder A",
    "Start charge": "40,1",
    Step: ".3",
    Charges: "5",
    ...textsByLabel,
  });
  return view;
};

it("lists the charges and one round for each charge of a Ladder", async () => {
  await renderFilledPlanner();

  expect(screen.getByText("41.3")).toBeVisible();
  expect(screen.getByText("5 rounds")).toBeVisible();
});

it("defaults to three shots per charge for an OCW", async () => {
  await renderFilledPlanner();

  await pressSegment("OCW");

  expect(screen.getByText("15 rounds")).toBeVisible();
});

it("keeps a typed number of shots when the type changes", async () => {
  await renderFilledPlanner({ "Shots per charge": "2" });

  await pressSegment("OCW");

  expect(getField("Shots per charge")).toHaveDisplayValue("2");
});

it("blocks a plan above the maximum", async () => {
  const { services } = await renderFilledPlanner({ "Maximum charge from your manual": "41" });

  await pressButton("Save plan");

  expect(screen.getByText(/41\.3 gr, is above your maximum of 41 gr/)).toBeVisible();
  expect(listStoredRecords(services, "loadTests")).toEqual([]);
});

it("clears the error of the maximum when another field resolves it", async () => {
  await renderFilledPlanner({ "Maximum charge from your manual": "41" });
  await pressButton("Save plan");
  expect(screen.getByText(/is above your maximum/)).toBeVisible();

  await fillFields({ Charges: "4" });

  expect(screen.queryByText(/is above your maximum/)).toBeNull();
});

it("leads from a saved plan to its first charge", async () => {
  const { services } = await renderFilledPlanner();

  await pressButton("Save plan");
  await pressButton("Start recording");

  expect(screen.getByLabelText("Charge 1 of 5: 40.1 gr")).toBeVisible();
  expect(listStoredRecords(services, "loadTests")).toMatchObject([{ status: "recording" }]);
});

it("edits a planned test", async () => {
  await renderLoadTest({ status: "planned" });

  await pressButton("Edit plan");
  await fillFields({ Charges: "7" });
  await pressButton("Save plan");

  expect(screen.getByLabelText("Rounds 21")).toBeVisible();
});

it("offers neither editing nor an OCW for a Ladder in recording", async () => {
  await renderLoadTest({ type: "ladder" });

  expect(screen.queryByRole("button", { name: /Edit plan|Plan OCW/ })).toBeNull();
});

it("blocks an OCW that is extended to its Ladder's pressure signs", async () => {
  const firedCharges = Array(4).fill({ shots: [{ velocity: 800 }] });
  const { services } = await renderLoadTest({
    type: "ladder",
    status: "recorded",
    charges: [...firedCharges, { hasPressureSigns: true }],
  });
  await pressButton("Plan OCW from Ladder");

  await fillFields({ Charges: "5" });
  await pressButton("Save plan");

  expect(
    screen.getByText(/is at or above the pressure signs at 42\.2 gr \(Ladder of/),
  ).toBeVisible();
  expect(listStoredRecords(services, "loadTests")).toHaveLength(1);
});

it("applies the pressure signs of a deleted test until they are removed", async () => {
  await renderLoadTest({ charges: [{ hasPressureSigns: true }] });
  await pressButton("Delete test");
  await pressButton("Delete");
  await pressButton("New test");
  await fillFields({ Powder: "Powder A" });
  expect(screen.getByText(/pressure signs at 41\.0 gr \(deleted OCW of/)).toBeVisible();

  await pressButton("Remove the limit of 41.0 gr");
  await pressButton("Remove");

  expect(screen.queryByText(/pressure signs/)).toBeNull();
});
