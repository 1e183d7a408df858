import { screen } from "@testing-library/react-native";

import { fillFields, openTab, pressButton, pressSegment } from "../../../../test/actions";
import { addSession, createSessionGroup } from "../../../../test/factories/log";
import { addProfile } from "../../../../test/factories/profile";
import { openLoadEditor, renderSolver, renderSolverTool } from "../../../../test/flows/solver";
import { renderApp } from "../../../../test/renderApp";

const typedSpread = {
  groupSize: { text: "0.05", unit: "MOA" },
  velocityDeviation: { text: "0", unit: "m/s" },
};

const renderHitChance = () => renderSolverTool("Hit chance", { load: { typedSpread } });

// The drift at 600 m is 199 mm per m/s, so ±2 m/s spans 79.6 cm.
it("hits a target as wide as the wind error 19 times in 20", async () => {
  await renderHitChance();

  await pressButton(/^Target and errors/);
  await pressSegment("Rectangle");
  await fillFields({ Width: "79.6", Height: "200", "Range ±": "0" });
  await pressButton("Done");

  expect(screen.getByLabelText("First shot 95 % at 600 m")).toBeVisible();
  expect(screen.getByLabelText("Wind call: +5 points")).toBeVisible();
  expect(screen.getByLabelText("Rifle · as typed: under 1 point")).toBeVisible();
});

it("follows its distance dial until the solver's distance changes", async () => {
  await renderSolver({ load: { typedSpread } });
  await openTab("Tools");
  await pressButton(/^Hit chance,/);

  await pressButton("Increase distance");
  expect(screen.getByLabelText(/^First shot \d+ % at 605 m$/)).toBeVisible();

  await openTab("Solver");
  await fillFields({ "Target distance": "300" });
  await openTab("Tools");
  expect(screen.getByLabelText(/^First shot .+ % at 300 m$/)).toBeVisible();
});

it("shows the cause instead of a result for an invalid target", async () => {
  await renderHitChance();

  await pressButton(/^Target and errors/);
  await fillFields({ Diameter: "0" });
  await pressButton("Done");

  expect(screen.getByText(/^Enter a target size from 0.1 to 500/)).toBeVisible();
  expect(screen.queryByLabelText(/^First shot/)).toBeNull();
});

it("uses the load's groups, and asks only for the figure that is not measured", async () => {
  await renderApp({
    addRecords: (database) =>
      addSession(database, {
        ...addProfile(database),
        groups: [createSessionGroup(20, 100, 3), createSessionGroup(25, 100, 5)],
      }),
  });
  await pressButton("All");
  await pressButton(/^Hit chance/);
  expect(screen.getByText("Not measured yet")).toBeVisible();
  expect(screen.queryByLabelText("5-shot group")).toBeNull();

  await fillFields({ "Velocity SD": "3" });

  expect(screen.getByLabelText(/^Rifle · from 8 shots/)).toBeVisible();
  expect(screen.getByText(/^Fewer than 10 shots/)).toBeVisible();
});

it("keeps the typed figures when the load is edited", async () => {
  await renderHitChance();

  await openLoadEditor();
  await pressButton("Save load");

  expect(screen.getByLabelText("Your estimates, 0.05 MOA · 0 m/s")).toBeVisible();
});
