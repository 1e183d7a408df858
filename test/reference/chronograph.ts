import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { parseChronographFile } from "../../src/services/chronograph";
import { CSV_VARIANTS } from "../factories/csvVariants";
import { readReferenceBytes, readReferenceJson } from "./referenceFiles";

const listExpectedVelocities = ({ shotNumbers, velocities, zeroVelocityShotNumbers }) =>
  [...shotNumbers, ...zeroVelocityShotNumbers]
    .sort((a, b) => a - b)
    .map((shotNumber) => velocities[shotNumbers.indexOf(shotNumber)] ?? null);

const omitNames = (series) => series.map(({ unit, velocities }) => ({ unit, velocities }));

for (const { file, unit, series } of readReferenceJson("chronograph/expected.json").files) {
  const bytes = readReferenceBytes(`chronograph/${file}`);
  const expectedSeries = series.map((expected) => ({
    name: expected.name,
    // expected.json infers the unit of the plain list, which the file itself does not state.
    unit: file.includes("plain-velocity-list") ? null : unit,
    velocities: listExpectedVelocities(expected),
  }));

  describe(file, () => {
    it("as exported", async () => {
      const result = await parseChronographFile(bytes);

      assert.deepEqual(
        result.series.map(({ name, unit, velocities }) => ({ name, unit, velocities })),
        expectedSeries,
      );
    });

    if (!file.endsWith(".csv")) return;
    for (const [variantName, createVariant] of Object.entries(CSV_VARIANTS)) {
      it(`saved with ${variantName}`, async () => {
        const result = await parseChronographFile(Buffer.from(createVariant(bytes.toString())));

        assert.deepEqual(omitNames(result.series), omitNames(expectedSeries));
      });
    }
  });
}

it("reads the start of each sheet of a ShotView workbook", async () => {
  const { series } = await parseChronographFile(
    readReferenceBytes("chronograph/garmin-shotview-ios-german-two-sheets-mps.xlsx"),
  );

  assert.deepEqual(
    series.map(({ startTime }) => startTime),
    ["2025-02-08 10:26:00", "2025-02-08 10:16:00"],
  );
});
