import { screen } from "@testing-library/react-native";

import {
  fillFields,
  getField,
  pressButton,
  pressSegment,
  selectOption,
} from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { createWeight } from "../../../../test/factories/loadTest";
import { changeAppState } from "../../../../test/flows/appState";
import {
  renderLoadTest,
  renderLoadTestList,
  tapTarget,
} from "../../../../test/flows/loadDevelopment";
import { restartApp } from "../../../../test/renderApp";
import { saveRecord } from "../../../services/storage";

const renderFilledPlanner = async (textsByLabel) => {
  const view = await renderLoadTestList();
  await pressButton("New test");
  await fillFields({
    Powder: "Powder A",
    "Start charge": "40,1",
    Step: ".3",
    Charges: " 5",
    ...textsByLabel,
  });
  return view;
};

it("lists the charges, with one round each for a Ladder and three for an OCW", async () => {
  await renderFilledPlanner();

  expect(screen.getByText("41.3")).toBeVisible();
  expect(screen.getByText("5 rounds")).toBeVisible();
  await pressSegment("OCW");
  expect(screen.getByText("15 rounds")).toBeVisible();
});

it("keeps a typed number of shots when the type changes", async () => {
  await renderFilledPlanner({ "Shots per charge": "2" });

  await pressSegment("OCW");

  expect(getField("Shots per charge")).toHaveDisplayValue("2");
});

it("blocks a plan above the maximum until another field resolves that", async () => {
  const { services } = await renderFilledPlanner({ "Maximum charge from your manual": "41" });
  await pressButton("Save plan");
  expect(screen.getByText(/41\.3 gr, is above your maximum of 41 gr/)).toBeVisible();
  expect(listStoredRecords(services, "loadTests")).toEqual([]);

  await fillFields({ Step: "0.2" });

  expect(screen.queryByText(/41 gr/)).toBeNull();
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
  await pressSegment("Powder A");
  expect(screen.getByText(/pressure signs at 41\.0 gr \(deleted OCW of/)).toBeVisible();

  await pressButton("Remove the limit of 41.0 gr");
  await pressButton("Remove");

  expect(screen.queryByText(/pressure signs/)).toBeNull();
});

describe("a comparison", () => {
  const renderComparisonPlanner = async () => {
    const view = await renderLoadTestList({ unitSystem: "imperial" });
    await pressButton("New test");
    await pressSegment("Comparison");
    return view;
  };

  it("plans seating depths and records the first", async () => {
    const { services } = await renderComparisonPlanner();
    await fillFields({ Start: "2.2", Step: "-0.003", Depths: "3" });
    expect(screen.getByText("2.194")).toBeVisible();

    await pressButton("Save plan");
    await pressButton("Start recording");
    await tapTarget(0, 0);

    expect(screen.getByLabelText("Variant 1 of 3: 2.200 in")).toBeVisible();
    expect(listStoredRecords(services, "chargeResults")).toMatchObject([
      { variant: { text: "2.200", unit: "in" } },
    ]);
  });

  it("adds, removes and reopens named variants, with the notes", async () => {
    await renderComparisonPlanner();
    await pressSegment("Named");
    await pressButton("Add variant");
    await fillFields({
      "Variant 1": "Lot 1",
      "Variant 2": "Lot 2",
      "Variant 3": "Lot 3",
      Notes: "Indoors",
    });
    await pressButton("Remove variant 2");

    await pressButton("Save plan");
    expect(screen.getByText("Indoors")).toBeVisible();
    await pressButton("Edit plan");

    expect(getField("Variant 2")).toHaveDisplayValue("Lot 3");
  });

  it("keeps an unsaved plan if the system ends the app in the background", async () => {
    const { services } = await renderComparisonPlanner();
    await pressSegment("Named");
    await pressButton("Add variant");
    await fillFields({ "Variant 1": "A", "Variant 2": "B", "Variant 3": "C" });

    await changeAppState("background");
    await restartApp(services);
    await pressButton("Save plan");

    expect(listStoredRecords(services, "loadTests")).toMatchObject([
      { namedVariants: [{ text: "A" }, { text: "B" }, { text: "C" }] },
    ]);
  });

  it("shows the error of a repeated name", async () => {
    await renderComparisonPlanner();
    await pressSegment("Named");
    await fillFields({ "Variant 1": "Lot 1", "Variant 2": "LOT 1" });

    await pressButton("Save plan");

    expect(screen.getByText("Another variant has this name.")).toBeVisible();
  });
});

describe("a load with a recipe", () => {
  const RECIPE = {
    powder: "N140",
    charge: createWeight("41.5"),
    baseToOgive: { text: "2.197", unit: "in" },
  };

  const renderPlanner = async () => {
    await renderLoadTestList({
      addRecords: (database) => {
        const load = database.getRecords("loads").get("load-1");
        saveRecord(database, "loads", { ...load, recipe: RECIPE });
        saveRecord(database, "loads", {
          ...load,
          id: "load-2",
          name: "Heavy",
          recipe: { powder: "N150", charge: createWeight("39") },
        });
      },
    });
    await pressButton("New test");
  };

  const readFields = (...labels) => labels.map((label) => getField(label).props.value);

  it("starts a comparison from the load's recipe", async () => {
    await renderPlanner();

    await pressSegment("Comparison");

    expect(readFields("Powder", "Charge", "Start")).toEqual(["N140", "41.5", "2.197"]);
  });

  it("follows the recipe of another load", async () => {
    await renderPlanner();

    await selectOption("Rifle and load", "Match rifle .308 · Heavy");

    expect(readFields("Powder", "Start charge")).toEqual(["N150", "39"]);
  });

  it("clears the recipe's charge for another powder", async () => {
    await renderPlanner();

    await fillFields({ Powder: "N110" });

    expect(readFields("Powder", "Start charge")).toEqual(["N110", ""]);
  });

  it("keeps a typed charge when the powder changes", async () => {
    await renderPlanner();

    await fillFields({ "Start charge": "20", Powder: "N110" });

    expect(getField("Start charge")).toHaveDisplayValue("20");
  });
});
