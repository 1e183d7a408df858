import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, selectOption } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { openLoadEditor, renderSolver } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";

const renderLibrary = async () => {
  const view = await renderSolver();
  await openLoadEditor();
  await pressButton("Find your bullet");
  return view;
};

it("reaches a solution for factory ammunition with only a rifle name and a search typed", async () => {
  const { services } = await renderApp();
  await pressButton("Add rifle");
  await fillFields({ Name: "Stalking rifle" });
  await pressButton("Medium mounts, 45 mm");
  await pressButton("Save and add a load");

  await pressButton("Find your bullet");
  await fillFields({ "Search bullets": "creed 140 eldm" });
  await pressButton(/^Hornady ELD Match, 140 gr · 6\.5 Creedmoor/);
  expect(screen.getByText(/^Advertised velocity, from a 61\scm barrel/)).toBeVisible();
  await pressButton("Save load");

  expect(screen.getByLabelText(/^Drop/)).toBeVisible();
  expect(listStoredRecords(services, "loads")).toMatchObject([
    {
      name: "140 gr Hornady ELD Match",
      bc: "0.326",
      dragModel: "G7",
      diameter: { text: "0.264", unit: "in" },
      muzzleVelocity: { text: "826", unit: "m/s" },
      advertisedVelocity: { barrelLengthIn: 24 },
    },
  ]);
});

it("fills the load being edited, guards the change, and leaves its values editable", async () => {
  const { services } = await renderLibrary();
  await fillFields({ "Search bullets": "sierra 1360" });
  await pressButton(/^Sierra VarmintKing SPT/);

  await pressButton("Back");
  await pressButton("Keep editing");
  await fillFields({ "Band 3 BC": ".225" });
  await pressButton("Save load");

  expect(listStoredRecords(services, "loads")).toMatchObject([
    { id: "load-1", dragModel: "G1", bcBands: [{ bc: "0.237" }, { bc: "0.239" }, { bc: ".225" }] },
  ]);
});

it("offers to clear filters that hide every match", async () => {
  await renderLibrary();
  await fillFields({ "Search bullets": "77 tmk" });
  await selectOption("Maker", "Berger");

  await pressButton("Clear filters");

  expect(screen.getByText("Sierra Tipped MatchKing")).toBeVisible();
});

it("lists the nearest rows for a word that the library lacks", async () => {
  await renderLibrary();

  await fillFields({ "Search bullets": "JSB Exact .177 8.44" });

  expect(screen.getByText("No exact match")).toBeVisible();
  expect(screen.getByText("H&N Baracuda 8")).toBeVisible();
});

// Berger's calculator slows a G7 BC of .326 from 826 to 625.4 m/s over 457.2 m.
it("refuses a close pair of velocities, and fills in the BC of a distant pair", async () => {
  await renderLibrary();
  await pressButton("Not listed: use the box");

  await fillFields({ "Muzzle velocity": "826", "Later velocity": "815", "At distance": "25" });
  expect(screen.getByText("Too close to tell")).toBeVisible();
  await fillFields({ "Later velocity": "625.4", "At distance": "457.2" });
  await selectOption("Drag model", "G7");
  await pressButton("Use this BC");

  expect(Number(getField("Ballistic coefficient").props.value)).toBeCloseTo(0.326, 2);
});
