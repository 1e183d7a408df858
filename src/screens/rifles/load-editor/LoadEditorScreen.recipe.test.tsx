import { screen } from "@testing-library/react-native";

import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest } from "../../../../test/factories/loadTest";
import { renderLoadDetail } from "../../../../test/flows/rifles";

const EXCESS_PATTERN = /^42\sgr Powder A: At or above the pressure signs at 41\.6\sgr \(OCW of/;

/** Powder A, with pressure signs at 41.6 gr. */
const addRecords = (database) =>
  addLoadTest(database, { charges: [{}, {}, { hasPressureSigns: true }] });

const renderEditor = async (options) => {
  const { services } = await renderLoadDetail({ addRecords, ...options });
  await pressButton("Edit load");
  return { getStoredLoad: () => listStoredRecords(services, "loads")[0] };
};

it("is collapsed for factory ammunition, and stores no recipe", async () => {
  const { getStoredLoad } = await renderEditor();
  expect(screen.queryByLabelText("Charge")).toBeNull();

  await pressButton("Save load");

  expect(getStoredLoad()).not.toHaveProperty("recipe");
});

it("shows a saved recipe and notes on the load's page", async () => {
  await renderEditor();

  await pressButton(/^Recipe/);
  await pressButton(/^Notes/);
  await fillFields({
    Powder: "Powder B",
    Charge: "42,5",
    "Powder lot": "8124",
    "Your notes": "Annealed",
  });
  await pressButton("Save load");

  expect(screen.getByLabelText("Powder: Powder B, lot 8124")).toBeVisible();
  expect(screen.getByLabelText("Charge: 42.5 gr")).toBeVisible();
  expect(screen.getByText("Annealed")).toBeVisible();
});

it("keeps a recipe as typed through another edit", async () => {
  const { getStoredLoad } = await renderEditor({
    load: { recipe: SAMPLE_RECIPE },
    addRecords: undefined,
  });

  await fillFields({ Name: "Renamed" });
  await pressButton("Save load");

  expect(getStoredLoad()).toMatchObject({ name: "Renamed", recipe: SAMPLE_RECIPE });
});

it("offers the powder of a test", async () => {
  await renderEditor();

  await pressButton(/^Recipe/);
  await pressSegment("Powder A");

  expect(getField("Powder")).toHaveDisplayValue("Powder A");
});

describe("a charge above a limit", () => {
  const saveExcessCharge = async () => {
    await pressButton(/^Recipe/);
    await fillFields({ Powder: "Powder A", Charge: "42" });
    await pressButton("Save load");
  };

  it("is not saved without a confirmation", async () => {
    const { getStoredLoad } = await renderEditor();

    await saveExcessCharge();
    await pressButton("Change it");

    expect(screen.getByText(EXCESS_PATTERN)).toBeVisible();
    expect(getStoredLoad().recipe).toBeUndefined();
  });

  it("keeps its warning on the load's page and its label", async () => {
    await renderEditor();

    await saveExcessCharge();
    await pressButton("Save anyway");
    expect(screen.getByText(EXCESS_PATTERN)).toBeVisible();

    await pressButton("Box label");
    expect(screen.getByText(/^At or above the pressure signs at 41\.6\sgr$/)).toBeVisible();
  });
});
