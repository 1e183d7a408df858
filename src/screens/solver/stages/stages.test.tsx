import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "d3-array";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import {
  advanceFrame,
  fillFields,
  getField,
  openTab,
  pressButton,
  pressSegment,
} from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addVenue } from "../../../../test/factories/log";
import { addProfile, setSolverFields } from "../../../../test/factories/profile";
import { createTarget } from "../../../../test/factories/stage";
import { renderApp } from "../../../../test/renderApp";
import { Database, saveRecords } from "../../../services/storage";

/** Lists `stages`, named from "Stage 1", with the load and the conditions of `renderSolver`. */
const renderStageList = async (stages, { fields, load } = {}) => {
  const view = await renderApp({
    addRecords: (database) => {
      addProfile(database, { load });
      addVenue(database, { id: "venue-1", name: "North Wood" });
      setSolverFields(database, { windSpeed: "4", humidity: "0", ...fields });
      saveRecords(
        database,
        "stages",
        stages.map((stage, index) => ({
          id: `stage-${index}`,
          name: `Stage ${index + 1}`,
          ...stage,
        })),
      );
    },
  });
  await pressButton("Stages");
  return view;
};

const renderStageCard = async (targets, options) => {
  const view = await renderStageList([{ targets }], options);
  await pressButton(/^Stage 1,/);
  return view;
};

const getRowLabel = (number) =>
  screen.getByLabelText(new RegExp(`^Target ${number},`)).props.accessibilityLabel;

describe("the list", () => {
  const targets = [createTarget(500), createTarget(300)];

  it("finds a stage by its venue", async () => {
    await renderStageList(
      range(7).map((index) => ({ targets, venueId: index === 2 ? "venue-1" : undefined })),
    );

    await fillFields({ "Search stages": "wood" });

    expect(screen.getByLabelText(/^Stage \d/)).toHaveAccessibleName(
      "Stage 3, North Wood, 2 targets · 300 to 500 m",
    );
  });

  it("names a new stage with the number of a deleted one", async () => {
    await renderStageList([{ targets }, { targets }]);
    await pressButton(/^Stage 1,/);
    await pressButton("Delete stage");
    await pressButton("Delete");

    await pressButton("Add stage");

    expect(getField("Name")).toHaveDisplayValue("Stage 1");
  });
});

describe("the editor", () => {
  const renderEditor = async (targets) => {
    const view = await renderStageCard(targets);
    await pressButton("Edit targets");
    return view;
  };

  const saveTargets = async (services) => {
    await pressButton("Save stage");
    return listStoredRecords(services, "stages")[0].targets;
  };

  const pressNextKey = async (number) => {
    fireEvent(getField(`Distance of target ${number}`), "submitEditing");
    await advanceFrame();
  };

  it("takes distances in one run on the keyboard, and opens their card", async () => {
    const { services } = await renderStageList([]);
    await pressButton("Add stage");

    await fillFields({ "Distance of target 1": "312" });
    await pressNextKey(1);
    await fillFields({ "Distance of target 2": "965" });
    await pressNextKey(2);

    expect(await saveTargets(services)).toEqual([createTarget(312), createTarget(965)]);
    expect(screen.getByText("Target 2")).toBeVisible();
  });

  it("keeps the angle between targets when another is moved to the front", async () => {
    const { services } = await renderEditor([
      createTarget(300),
      createTarget(400, { name: "Gong", bearing: 30 }),
    ]);

    await pressButton("Show details of target 2");
    await pressButton("Move target 2 up");

    expect(await saveTargets(services)).toEqual([
      createTarget(400, { name: "Gong" }),
      createTarget(300, { bearing: -30 }),
    ]);
  });

  it("clears the bearing of a target that a removal makes the first", async () => {
    const { services } = await renderEditor([
      createTarget(300),
      createTarget(400, { bearing: 30 }),
    ]);

    await pressButton("Show details of target 1");
    await pressButton("Remove target 1");

    expect(await saveTargets(services)).toEqual([createTarget(400)]);
  });

  it("adds no target after the twentieth", async () => {
    await renderEditor(Array(20).fill(createTarget(300)));

    await pressNextKey(20);

    expect(screen.getByText("20 of 20")).toBeVisible();
    expect(screen.queryByText("Add target")).toBeNull();
  });

  it("adds a stage to a venue before there is a rifle", async () => {
    await renderApp({ addRecords: (database) => addVenue(database, { name: "North Wood" }) });
    await openTab("Log");
    await pressSegment("Venues");
    await pressButton(/^North Wood/);

    await pressButton("Add stage");
    await fillFields({ "Distance of target 1": "140" });
    await pressButton("Save stage");
    expect(screen.getByLabelText("Stage 1, 1 target")).toBeVisible();

    await pressButton("Back");
    expect(screen.getByLabelText("Stage 1, 1 target · 140 m")).toBeVisible();
  });
});

describe("the card", () => {
  const printArmCard = async ({ printer }) => {
    const printToFile = jest.spyOn(printer, "printToFile");
    await pressButton("Arm card");
    return printToFile.mock.calls[0][0].replace(/(<[^>]+>|\s)+/g, " ");
  };

  // py-ballisticcalc at 600 m: a path of −2801 mm, 0.905 s, and −199 mm of drift per m/s.
  it("shows the elevation, both wind holds and the lead, without the solver's shot angle", async () => {
    const mover = createTarget(600, { name: "Mover", crossingSpeed: 2 });

    await renderStageCard([mover], { fields: { shotAngle: "25" } });

    expect(getRowLabel(1)).toBe(
      "Target 1, 600 m, Mover · moving 2 m/s, Dial up 4.7 MIL, Hold R 1.0 in 3 m/s, Hold R 1.7 in 5 m/s, lead 3.0",
    );
    expect(screen.queryByText("25° uphill")).toBeNull();
  });

  it("says on its row that a target is out of reach, and selects the next one", async () => {
    const load = { muzzleVelocity: { text: "300", unit: "m/s" }, dragModel: "G1", bc: "0.050" };

    await renderStageCard([createTarget(2000), createTarget(100)], { load });

    expect(getRowLabel(1)).toBe("Target 1, 2000 m, Out of reach");
    expect(screen.getByLabelText(/^Target 2, 100 m, Dial 0\.0/)).toBeSelected();
  });

  it("dials the tapped target and holds the others, also on its print", async () => {
    const { services } = await renderStageCard([createTarget(100), createTarget(600)]);

    await pressButton(/^Target 2,/);
    await pressSegment("Hold from 2");

    expect(getRowLabel(1)).toContain("Hold −4.7 MIL, under");
    expect(await printArmCard(services)).toMatch(/1 100 under −4\.7 .* 2 600 dial U4\.7 1\.0 1\.7/);
  });

  it("prints markup in a name as text", async () => {
    const { services } = await renderStageCard([createTarget(600, { name: "<i>Gong" })]);

    expect(await printArmCard(services)).toContain("&#60;i&#62;Gong");
  });

  it("applies an active offset and names it, also on its print", async () => {
    const load = { offsets: [{ ...SUPPRESSOR_OFFSET, isActive: true }] };
    const { services } = await renderStageCard([createTarget(600)], { load });

    expect(getRowLabel(1)).toContain("Dial up 5.0 MIL, Hold R 0.8 in 3 m/s");
    expect(screen.getByText("Suppressor: 0.3 MIL low, 0.2 right")).toBeVisible();
    expect(await printArmCard(services)).toContain("Suppressor: 0.3 MIL low, 0.2 right");
  });

  it("gives the solver the middle of the typed winds", async () => {
    const { services } = await renderStageCard([createTarget(600)]);

    await pressButton(/^Wind: 3 to 5 m\/s/);
    await fillFields({ "Low wind": "4", "High wind": "8" });
    await pressButton("Done");

    expect(getRowLabel(1)).toContain("Hold R 1.3 in 4 m/s, Hold R 2.7 in 8 m/s");
    expect(new Database(services).store.getState().solverDraft.windSpeed.text).toBe("6");
  });

  it("edits the solver's air, through a blank field", async () => {
    await renderStageCard([createTarget(600)]);

    await pressButton(/^Air: 15 °C/);
    await fillFields({ Temperature: "" });
    await fillFields({ Temperature: "30" });
    await pressButton("Done");

    expect(screen.getByLabelText(/^Air: 30 °C/)).toBeVisible();
  });

  it("keeps the display on until it is left", async () => {
    const { services } = await renderStageCard([createTarget(600)]);
    const deactivate = jest.spyOn(services.keepAwake, "deactivate");

    await pressButton("Back");

    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  it("duplicates its stage", async () => {
    const targets = [createTarget(600, { name: "Gong" })];
    const { services } = await renderStageCard(targets);

    await pressButton("Duplicate");

    expect(screen.getByText("Stage 1 copy")).toBeVisible();
    expect(listStoredRecords(services, "stages")).toMatchObject([{ targets }, { targets }]);
  });
});
