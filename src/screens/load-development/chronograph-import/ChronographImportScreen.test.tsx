import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getField, pressButton, pressSegment } from "../../../../test/actions";
import { encodeLines } from "../../../../test/factories/chronographFile";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { createFitFile } from "../../../../test/factories/fitFile";
import { createComparisonOptions } from "../../../../test/factories/loadTest";
import { createLogLines } from "../../../../test/factories/magnetoSpeedLog";
import { chooseFiles } from "../../../../test/flows/chronograph";
import { renderRecording } from "../../../../test/flows/loadDevelopment";

const createList = (...velocities) => ["Velocity (m/s)", ...velocities];

const renderPickedFiles = async (bytesByFileName, testOptions) => {
  const { services } = await renderRecording({ shotsPerCharge: 2, ...testOptions });
  await pressButton("Import chronograph");
  await chooseFiles(services, bytesByFileName);
  return { services };
};

const renderPickedFile = (lines, testOptions) =>
  renderPickedFiles({ "session.csv": encodeLines(lines) }, testOptions);

const pressCheckbox = (name) => userEvent.press(screen.getByRole("checkbox", { name }));

const listStoredVelocities = (services) =>
  listStoredRecords(services, "chargeResults").map(({ shots }) =>
    shots.map(({ velocity }) => velocity?.text ?? "-").join(" "),
  );

describe("the file", () => {
  it("announces a refusal to screen readers", async () => {
    await renderPickedFile([]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "This file is empty. Export the session again.",
    );
  });

  it("is busy before the picker returns", async () => {
    const { services } = await renderPickedFiles({});
    jest
      .spyOn(services.documentPicker, "pickDocuments")
      .mockReturnValue(new Promise(() => undefined));

    await pressButton("Choose file");

    expect(screen.getByRole("button", { name: "Reading file" })).toBeBusy();
  });

  it("names a refused file above the series of the others", async () => {
    await renderPickedFiles({ "a.fit": createFitFile([800]), "b.fit": createFitFile([]) });

    expect(screen.getByText(/^“b.fit” was skipped/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Preview" })).toBeEnabled();
  });

  it("asks for a unit that the file does not state", async () => {
    await renderPickedFile([850, 851]);
    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();

    await pressSegment("fps");
    await pressButton("Preview");

    expect(screen.getByLabelText("reading 1: 850 fps, 41.0 gr · shot 1")).toBeVisible();
  });
});

describe("the mapping", () => {
  it("stores a round-robin only on confirmation", async () => {
    const { services } = await renderPickedFile(createList(800, 0, 810, 801, 806, 811));
    expect(listStoredVelocities(services)).toEqual(["- -", "- -", "- -"]);

    await pressButton("Import 5 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 801", "- 806", "810 811"]);
    expect(getField("Shot 2 velocity")).toHaveDisplayValue("801");
  });

  it("shifts later readings after a drop and an insertion", async () => {
    const { services } = await renderPickedFile(createList(795, 800, 801, 806, 810, 811));

    await pressSegment("In order");
    await pressButton("Drop reading 1");
    await pressButton("Insert a missed shot before reading 4");
    await pressButton("Import 5 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 801", "- 806", "810 811"]);
  });

  it("skips a deselected charge", async () => {
    const { services } = await renderPickedFile(createList(800, 810, 801, 811));

    await pressCheckbox(/^41\.3 gr/);
    await pressButton("Import 4 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 801", "- -", "810 811"]);
  });

  it("gives each selected series to one charge, in the order of selection", async () => {
    const { services } = await renderPickedFile(
      createLogLines([[2650, 2651], [1050, 1051], [2630]]),
    );

    await pressCheckbox(/^Series 3/);
    await pressCheckbox(/^Series 1/);
    await pressButton("Preview");
    await pressButton("Import 3 velocities");

    expect(listStoredVelocities(services)).toEqual(["2630 -", "2650 2651", "- -"]);
  });

  it("gives all series of a table to the seating depths that they name", async () => {
    const { services } = await renderPickedFile(
      ["CBTO,V1,V2", "2.197,2672,2655", "2.200,2660,2661"],
      createComparisonOptions(
        { A: {}, B: {} },
        {
          variable: "seatingDepth",
          startDepth: { text: "2.2", unit: "in" },
          depthStep: { text: "-0.003", unit: "in" },
          shotsPerCharge: 2,
        },
      ),
    );

    await pressButton("All");
    await pressButton("Preview");
    await pressButton("Import 4 velocities");

    expect(listStoredVelocities(services)).toEqual(["2660 2661", "2672 2655"]);
  });

  it("keeps later readings on their charges when suspect readings are marked missed", async () => {
    const { services } = await renderPickedFile(createList(800, 410, 810, 20, 806, 811));

    expect(screen.getByLabelText(/^reading 2: 410 m\/s, .*Far from the other/)).toBeVisible();

    await pressButton("Mark missed");
    await pressButton("Import 4 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 -", "- 806", "810 811"]);
  });
});

describe("the confirmation", () => {
  it("overwrites a velocity only after a question", async () => {
    const charges = [{ shots: [{ velocity: 790 }] }];
    const { services } = await renderPickedFile(createList(800, 805, 810, 801), { charges });
    await pressButton("Import 4 velocities");
    await pressButton("Cancel");
    expect(listStoredVelocities(services)[0]).toBe("790 -");

    await pressButton("Import 4 velocities");
    await pressButton("Replace");

    expect(listStoredVelocities(services)[0]).toBe("800 801");
  });

  it("keeps the preview when the write fails", async () => {
    const { services } = await renderPickedFile(createList(800, 801));
    failWritesAfter(services.keyValueStore, 0);

    await pressButton("Import 2 velocities");

    expect(screen.getByText(/^That couldn't be saved/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Import 2 velocities" })).toBeEnabled();
  });
});

describe("going back", () => {
  it("asks before it discards edited readings", async () => {
    await renderPickedFile(createList(800, 801));
    await pressButton("Drop reading 1");

    for (const buttonName of ["Back", /^session\.csv/]) {
      await pressButton(buttonName);
      expect(screen.getByText("Discard your changes?")).toBeVisible();
      await pressButton("Keep editing");
    }
  });

  it("returns through each step", async () => {
    await renderPickedFile(createLogLines([[2650, 2651], [2630]]));
    await pressCheckbox(/^Series 2/);
    await pressButton("Preview");

    await pressButton("Back");
    expect(screen.getByRole("checkbox", { name: /^Series 2/ })).toBeChecked();
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Choose file" })).toBeVisible();
    await pressButton("Back");
    expect(screen.getByRole("button", { name: "Save charge" })).toBeVisible();
  });

  it("skips the series of a file that needed no question", async () => {
    await renderPickedFile(createList(800, 801));

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Choose file" })).toBeVisible();
  });
});
