import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getField, pressButton, pressSegment } from "../../../../test/actions";
import { encodeLines, GARMIN_HEADER } from "../../../../test/factories/chronographFile";
import { failWritesAfter, listStoredRecords } from "../../../../test/factories/database";
import { createFitFile } from "../../../../test/factories/fitFile";
import { createLogLines } from "../../../../test/factories/magnetoSpeedLog";
import { chooseFiles } from "../../../../test/flows/chronograph";
import { renderRecording } from "../../../../test/flows/loadDevelopment";

const createList = (...velocities) => ["Velocity (m/s)", ...velocities];

const renderImport = async (testOptions) => {
  const { services } = await renderRecording({ shotsPerCharge: 2, ...testOptions });
  await pressButton("Import chronograph");
  return { services };
};

const pickFile = async (services, lines) => {
  const [{ temporaryUri }] = await chooseFiles(services, { "session.csv": encodeLines(lines) });
  return temporaryUri;
};

const renderPickedFile = async (lines, testOptions) => {
  const { services } = await renderImport(testOptions);
  await pickFile(services, lines);
  return { services };
};

const pressCheckbox = (name) => userEvent.press(screen.getByRole("checkbox", { name }));

const listStoredVelocities = (services) =>
  listStoredRecords(services, "chargeResults").map(({ shots }) =>
    shots.map(({ velocity }) => velocity?.text ?? "-").join(" "),
  );

describe("the file", () => {
  it.each([
    ["a readable", createList(800)],
    ["a refused", ["Date,Venue", "9 Jan,Bisley"]],
  ])("deletes the picker's copy of %s file", async (_title, lines) => {
    const { services } = await renderImport();

    const temporaryUri = await pickFile(services, lines);

    expect(services.fileSystem.getByteCount(temporaryUri)).toBeUndefined();
  });

  it("refuses an oversized file without reading it", async () => {
    const { services } = await renderImport();
    jest.spyOn(services.fileSystem, "getByteCount").mockReturnValue(11 * 1024 * 1024);
    const readBytes = jest.spyOn(services.fileSystem, "readBytes");

    await pickFile(services, createList(800));

    expect(screen.getByText(/over the 10 MB limit/)).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it("announces a refusal to screen readers", async () => {
    await renderPickedFile([]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "This file is empty. Export the session again.",
    );
  });

  it("is busy before the picker returns", async () => {
    const { services } = await renderImport();
    jest
      .spyOn(services.documentPicker, "pickDocuments")
      .mockReturnValue(new Promise(() => undefined));

    await pressButton("Choose file");

    expect(screen.getByRole("button", { name: "Reading file" })).toBeBusy();
  });

  it("asks for a unit that the file does not state", async () => {
    await renderPickedFile([850, 851]);
    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();

    await pressSegment("fps");
    await pressButton("Preview");

    expect(screen.getByLabelText("reading 1: 850 fps, 41.0 gr · shot 1")).toBeVisible();
  });
});

describe("several files", () => {
  const importAll = async (bytesByFileName, confirmLabel) => {
    const { services } = await renderImport();
    await chooseFiles(services, bytesByFileName);
    await pressButton("All");
    await pressButton("Preview");
    await pressButton(confirmLabel);
    return listStoredVelocities(services);
  };

  it("fill the charges in the order of their times", async () => {
    const files = {
      "a.fit": createFitFile([810, 811], { startDate: new Date(2026, 4, 12, 11) }),
      "b.fit": createFitFile([800, 801], { startDate: new Date(2026, 4, 12, 10) }),
    };

    expect(await importAll(files, "Import 4 velocities")).toEqual(["800 801", "810 811", "- -"]);
  });

  it("fill the charges in their names", async () => {
    const files = {
      "41.6.csv": encodeLines(createList(820, 821)),
      "41.0.csv": encodeLines(createList(800, 801)),
    };

    expect(await importAll(files, "Import 4 velocities")).toEqual(["800 801", "- -", "820 821"]);
  });

  it("are read although one is refused, which is named", async () => {
    const { services } = await renderImport();

    await chooseFiles(services, { "a.fit": createFitFile([800]), "b.fit": createFitFile([]) });

    expect(screen.getByText(/^“b.fit” was skipped. This FIT file has no shots/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Preview" })).toBeEnabled();
  });

  it("are refused above 50", async () => {
    const { services } = await renderImport();
    const entries = Array.from({ length: 51 }, (_, index) => [
      `${index}.fit`,
      createFitFile([800]),
    ]);

    await chooseFiles(services, Object.fromEntries(entries));

    expect(screen.getByText("Choose at most 50 files at a time.")).toBeVisible();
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

  it.each([
    ["the charge in its name", ["41.0 gr", "41.6 gr"], ["2650 -", "- -", "2630 -"]],
    ["the time it was shot", ["Later", "Earlier"], ["2630 -", "2650 -", "- -"]],
  ])("matches each of all series by %s", async (_title, names, expected) => {
    const { services } = await renderPickedFile([
      ...[names[0], GARMIN_HEADER, "1,2650,0,,10:26:39", "-,,"],
      ...[names[1], GARMIN_HEADER, "1,2630,0,,10:16:56", "-,,"],
    ]);

    await pressButton("All");
    await pressButton("Preview");
    await pressButton("Import 2 velocities");

    expect(listStoredVelocities(services)).toEqual(expected);
  });

  it("marks a suspect reading and keeps it", async () => {
    await renderPickedFile(createList(800, 805, 410, 801, 806, 811));

    expect(screen.getByText("Far from the other readings")).toBeVisible();
    expect(
      screen.getByLabelText("reading 3: 410 m/s, 41.6 gr · shot 1, Far from the other readings"),
    ).toBeVisible();
  });

  it("drops every suspect reading with one tap", async () => {
    const { services } = await renderPickedFile(createList(800, 410, 805, 810, 20, 801, 806, 811));

    await pressButton("Drop them");
    await pressButton("Import 6 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 801", "805 806", "810 811"]);
  });

  it("keeps later readings on their charges when suspect readings are marked missed", async () => {
    const { services } = await renderPickedFile(createList(800, 410, 810, 20, 806, 811));

    await pressButton("Mark missed");
    await pressButton("Import 4 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 -", "- 806", "810 811"]);
  });

  it("inserts no missed shot for a suspect reading that is already dropped", async () => {
    const { services } = await renderPickedFile(createList(20, 800, 410, 810, 801, 806, 811));

    await pressButton("Drop reading 1");
    await pressButton("Mark missed");
    await pressButton("Import 5 velocities");

    expect(listStoredVelocities(services)).toEqual(["800 801", "- 806", "810 811"]);
  });
});

describe("the confirmation", () => {
  it.each([
    ["Cancel", "790 -"],
    ["Replace", "800 801"],
  ])("asks before overwriting, and %s leaves %s", async (answer, expected) => {
    const charges = [{ shots: [{ velocity: 790 }] }];
    const { services } = await renderPickedFile(createList(800, 805, 810, 801), { charges });

    await pressButton("Import 4 velocities");
    await pressButton(answer);

    expect(listStoredVelocities(services)[0]).toBe(expected);
  });

  it("keeps the preview when the write fails", async () => {
    const { services } = await renderPickedFile(createList(800, 801));
    failWritesAfter(services.keyValueStore, 0);

    await pressButton("Import 2 velocities");

    expect(screen.getByText(/^That couldn't be saved/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Import 2 velocities" })).toBeEnabled();
  });

  it.each(["Back", /^session\.csv/])("asks before %s discards edited readings", async (name) => {
    await renderPickedFile(createList(800, 801));

    await pressButton("Drop reading 1");
    await pressButton(name);

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });
});

describe("going back", () => {
  const TWO_SERIES = createLogLines([[2650, 2651], [2630]]);

  it("returns from the preview to the selected series", async () => {
    await renderPickedFile(TWO_SERIES);
    await pressCheckbox(/^Series 2/);
    await pressButton("Preview");

    await pressButton("Back");

    expect(screen.getByRole("checkbox", { name: /^Series 2/ })).toBeChecked();
  });

  it.each([
    ["the series", TWO_SERIES],
    ["the preview of a file that needed no question", createList(800, 801)],
  ])("returns from %s to the choice of file", async (_title, lines) => {
    await renderPickedFile(lines);

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Choose file" })).toBeVisible();
  });

  it("leaves the import from the choice of file", async () => {
    await renderPickedFile(TWO_SERIES);

    await pressButton("Back");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Save charge" })).toBeVisible();
  });
});
