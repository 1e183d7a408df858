import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, selectOption } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest, createWeight } from "../../../../test/factories/loadTest";
import { addProfile } from "../../../../test/factories/profile";
import { createRifleFile } from "../../../../test/factories/rifleFile";
import { renderApp } from "../../../../test/renderApp";

const ZERO_PATTERN = /^The zero and velocity came from another rifle, Match rifle \.308\./;
const RECIPE_PATTERN = /^The recipe came from that rifle too/;

const renderPreview = async ({ addRecords, file = createRifleFile() } = {}) => {
  const { services } = await renderApp({ addRecords });
  const temporaryUri = services.fileSystem.getCacheUri("picked.json");
  services.fileSystem.appendText(temporaryUri, JSON.stringify(file));
  jest
    .spyOn(services.documentPicker, "pickDocument")
    .mockResolvedValue({ temporaryUri, fileName: "picked.json" });

  if (addRecords) {
    await pressButton(/^Selected load/);
    await pressButton("All rifles");
  }
  await pressButton("Import a rifle or load");
  await pressButton("Choose file");
  return { services };
};

it("previews a file without storing it", async () => {
  const { services } = await renderPreview();

  expect(screen.getByText(ZERO_PATTERN)).toBeVisible();
  expect(screen.getByText(RECIPE_PATTERN)).toBeVisible();
  expect(screen.getByLabelText("Charge: 41.6 gr")).toBeVisible();
  expect(listStoredRecords(services, "rifles")).toEqual([]);
});

it("marks the added load, also after an edit, until it is checked", async () => {
  await renderPreview();
  await pressButton("Add rifle");
  await pressButton("Edit load");
  await fillFields({ Name: "Renamed" });
  await pressButton("Save load");
  expect(screen.getByText(ZERO_PATTERN)).toBeVisible();

  await pressButton("Checked in my rifle");

  expect(screen.queryByText(ZERO_PATTERN)).toBeNull();
});

it("marks the solution of an added load", async () => {
  await renderPreview();

  await pressButton("Add rifle");
  await pressButton("Use in the Solver");

  expect(screen.getByText("Zero from another rifle")).toBeVisible();
});

it("checks the recipe against the tests of the rifle that it is added to", async () => {
  await renderPreview({
    addRecords: (database) => {
      addProfile(database);
      addLoadTest(database, { maximumCharge: createWeight("41.4") });
    },
  });

  await selectOption("Add to", "Match rifle .308");

  expect(screen.getByText(/Above your maximum of 41\.4\sgr/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Add load" })).toBeVisible();
});

it("names the cause of a refusal", async () => {
  await renderPreview({ file: createRifleFile({ version: 2 }) });

  expect(screen.getByText(/^The file comes from a newer Boreline/)).toBeVisible();
});
