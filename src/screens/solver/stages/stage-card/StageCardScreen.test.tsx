import { screen } from "@testing-library/react-native";

import { SUPPRESSOR_OFFSET } from "../../../../../dev/sample-data/sampleOffsets";
import { fillFields, pressButton, pressSegment } from "../../../../../test/actions";
import { listStoredRecords } from "../../../../../test/factories/database";
import { createTarget } from "../../../../../test/factories/stage";
import { renderStageCard } from "../../../../../test/flows/stages";

const getRowLabel = (number) =>
  screen.getByRole("button", { name: new RegExp(`^Target ${number},`) }).props.accessibilityLabel;

const printArmCard = async ({ printer }) => {
  const printToFile = jest.spyOn(printer, "printToFile");
  await pressButton("Arm card");
  return printToFile.mock.calls[0][0].replace(/(<[^>]+>|\s)+/g, " ");
};

// py-ballisticcalc at 600 m: a path of −2801 mm, 0.905 s, and −199 mm of drift per m/s.
it("shows the elevation, both wind holds and the lead", async () => {
  await renderStageCard([createTarget(600, { name: "Mover", crossingSpeed: 2 })]);

  expect(getRowLabel(1)).toBe(
    "Target 1, 600 m, Mover · moving 2 m/s, Dial up 4.7 MIL, Hold R 1.0 in 3 m/s, Hold R 1.7 in 5 m/s, lead 3.0",
  );
});

it("ignores the solver's shot angle", async () => {
  await renderStageCard([createTarget(600)], { fields: { shotAngle: "25" } });

  expect(getRowLabel(1)).toContain("Dial up 4.7 MIL");
  expect(screen.queryByText("25° uphill")).toBeNull();
});

describe("with every optional correction", () => {
  const load = {
    powderSensitivity: { text: "0.6", unit: "m/s/°C" },
    powderTemperature: { text: "20", unit: "°C" },
  };

  /** Clicks of 0.01 MIL give figures in which the smallest correction, Coriolis, shows. */
  const renderCorrectedCard = (targets, azimuthText, fields) =>
    renderStageCard(targets, {
      load,
      rifle: { clickValue: { text: "0.01", unit: "MIL" } },
      fields: { temperature: "2", ...fields },
      corrections: {
        spinDrift: true,
        crosswindJump: true,
        coriolis: true,
        latitudeText: "51",
        azimuthText,
      },
    });

  const getHomeAngle = (pattern) =>
    screen.getByLabelText(pattern).props["aria-label"].match(/: ([\d.]+) MIL/)[1];

  // The stage has its wind from 60° and its first target at an azimuth of 290°.
  it.each([
    { shotAngle: 15, bearing: 110, windDirection: "310", azimuthText: "40", side: "LEFT" },
    { shotAngle: -20, bearing: -45, windDirection: "105", azimuthText: "245", side: "RIGHT" },
  ])(
    "agrees with Solver home at a shot angle of $shotAngle° and a bearing of $bearing°",
    async ({ shotAngle, bearing, windDirection, azimuthText, side }) => {
      const targets = [createTarget(950), createTarget(900, { shotAngle, bearing })];
      await renderCorrectedCard(targets, "290", { windDirection: "60" });
      const [, ...cardAngles] = getRowLabel(2).match(/Dial up (\S+) MIL, (.+) in 3.+, (.+) in 5/);
      screen.unmount();

      const fields = { distance: "900", shotAngle: String(shotAngle), windDirection };
      await renderCorrectedCard(targets, azimuthText, fields);
      await pressButton("Back");
      await pressButton("Back");
      const homeAngles = [getHomeAngle(/^Drop · dial UP/)];
      for (const speed of ["3", "5"]) {
        await pressButton(/^Wind:/);
        await fillFields({ "Wind speed": speed });
        await pressButton("Done");
        homeAngles.push(side[0] + getHomeAngle(new RegExp(`^Windage · ${side}`)));
      }

      expect(screen.getByText("Includes spin drift, crosswind jump, Coriolis.")).toBeVisible();
      expect(cardAngles.map((text) => text.replace(/Hold|Wind| /g, ""))).toEqual(homeAngles);
    },
  );
});

it("says on its row that a target is out of reach, and selects the next one", async () => {
  const load = { muzzleVelocity: { text: "300", unit: "m/s" }, dragModel: "G1", bc: "0.050" };

  await renderStageCard([createTarget(2000), createTarget(100)], { load });

  expect(getRowLabel(1)).toBe("Target 1, 2000 m, Out of reach");
  expect(screen.getByRole("button", { name: /^Target 2, 100 m, Dial 0\.0/ })).toBeSelected();
});

it("dials the tapped target and holds the others, on the card and on its print", async () => {
  const { services } = await renderStageCard([createTarget(100), createTarget(600)]);

  await pressButton(/^Target 2,/);
  await pressSegment("Hold from 2");

  expect(getRowLabel(1)).toContain("Hold −4.7 MIL, under");
  expect(await printArmCard(services)).toMatch(/1 100 under −4\.7 .* 2 600 dial U4\.7 1\.0 1\.7/);
});

it("keeps markup in a name as text on the arm card", async () => {
  const { services } = await renderStageCard([createTarget(600, { name: "<i>Gong" })]);

  expect(await printArmCard(services)).toContain("&#60;i&#62;Gong");
});

it("applies an active offset, and names it on the card and on its print", async () => {
  const load = { offsets: [{ ...SUPPRESSOR_OFFSET, isActive: true }] };
  const { services } = await renderStageCard([createTarget(600)], { load });

  expect(getRowLabel(1)).toContain("Dial up 5.0 MIL, Hold R 0.8 in 3 m/s");
  expect(screen.getByText("Suppressor: 0.3 MIL low, 0.2 right")).toBeVisible();
  expect(await printArmCard(services)).toContain("Suppressor: 0.3 MIL low, 0.2 right");
});

it("gives the solver the middle of the typed winds", async () => {
  await renderStageCard([createTarget(600)]);

  await pressButton(/^Wind: 3 to 5 m\/s/);
  await fillFields({ "Low wind": "4", "High wind": "8" });
  await pressButton("Done");
  expect(getRowLabel(1)).toContain("Hold R 1.3 in 4 m/s, Hold R 2.7 in 8 m/s");

  await pressButton("Back");
  await pressButton("Back");
  expect(screen.getByRole("button", { name: /^Wind: 6 m\/s/ })).toBeVisible();
});

it("keeps the display on until it is left", async () => {
  const { services } = await renderStageCard([createTarget(600)]);
  const deactivate = jest.spyOn(services.keepAwake, "deactivate");

  await pressButton("Back");

  expect(deactivate).toHaveBeenCalledTimes(1);
});

it("duplicates a stage", async () => {
  const targets = [createTarget(600, { name: "Gong" })];
  const { services } = await renderStageCard(targets);

  await pressButton("Duplicate");

  expect(screen.getByRole("heading", { name: "Stage 1 copy" })).toBeVisible();
  expect(listStoredRecords(services, "stages")).toMatchObject([{ targets }, { targets }]);
});
