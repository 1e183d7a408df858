import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceFrame,
  fillFields,
  getField,
  openTab,
  pressButton,
  pressSegment,
} from "../../../../../test/actions";
import { listStoredRecords } from "../../../../../test/factories/database";
import { addVenue } from "../../../../../test/factories/log";
import { createTarget } from "../../../../../test/factories/stage";
import { renderSolver } from "../../../../../test/flows/solver";
import { renderStageCard } from "../../../../../test/flows/stages";
import { renderApp } from "../../../../../test/renderApp";

const renderEditor = async (targets) => {
  const view = await renderStageCard(targets);
  await pressButton("Edit targets");
  return view;
};

const saveTargets = async (services) => {
  await pressButton("Save stage");
  return listStoredRecords(services, "stages")[0].targets;
};

it("takes five distances in one run on the keyboard, and opens their card", async () => {
  const distances = [312, 455, 590, 742, 965];
  const { services } = await renderSolver();
  await pressButton("Stages");
  await pressButton("Add stage");

  for (const [index, distance] of distances.entries()) {
    const label = `Distance of target ${index + 1}`;
    await fillFields({ [label]: String(distance) });
    fireEvent(getField(label), "submitEditing");
    await advanceFrame();
  }

  expect(await saveTargets(services)).toEqual(distances.map((distance) => createTarget(distance)));
  expect(screen.getByRole("button", { name: /^Target 5, 965 m/ })).toBeVisible();
});

it("keeps the angles between targets when another is moved to the front", async () => {
  const { services } = await renderEditor([
    createTarget(300),
    createTarget(400, { name: "Gong", bearing: 30 }),
    createTarget(500, { bearing: 50 }),
  ]);

  await pressButton("Show details of target 2");
  await pressButton("Move target 2 up");

  expect(await saveTargets(services)).toEqual([
    createTarget(400, { name: "Gong" }),
    createTarget(300, { bearing: -30 }),
    createTarget(500, { bearing: 20 }),
  ]);
});

it("keeps the angles between targets when the first is removed", async () => {
  const { services } = await renderEditor([
    createTarget(300),
    createTarget(400, { bearing: 30 }),
    createTarget(500, { bearing: 50 }),
  ]);

  await pressButton("Show details of target 1");
  await pressButton("Remove target 1");

  expect(await saveTargets(services)).toEqual([
    createTarget(400),
    createTarget(500, { bearing: 20 }),
  ]);
});

it("adds no target after the twentieth", async () => {
  await renderEditor(Array(20).fill(createTarget(300)));

  fireEvent(getField("Distance of target 20"), "submitEditing");
  await advanceFrame();

  expect(screen.getByText("20 of 20")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Add target" })).toBeNull();
});

it("adds a stage to a venue before there is a rifle", async () => {
  await renderApp({ addRecords: (database) => addVenue(database, { name: "North Wood" }) });
  await openTab("Log");
  await pressSegment("Venues");
  await pressButton(/^North Wood/);

  await pressButton("Add stage");
  await fillFields({ Name: "High seat", "Distance of target 1": "140" });
  await pressButton("Save stage");
  expect(screen.getByRole("button", { name: "Edit targets" })).toBeVisible();

  await pressButton("Back");
  expect(screen.getByRole("button", { name: "High seat, 1 target · 140 m" })).toBeVisible();
});
