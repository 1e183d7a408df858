import { createTestTrajectoryInput } from "../../../../test/factories/trajectoryInput";
import { findHuntingRange, sampleHuntingFlights } from "../../../analytics";
import { findBoreAngleRad } from "../../../ballistics";
import { listWarnings } from "./listWarnings";

it.each([
  [{}, { vitalRadiusMm: 75, minimumEnergyJ: 1500 }, []],
  [{ zeroHeightMm: -300 }, { vitalRadiusMm: 10 }, ["neverInZone"]],
  [{}, { minimumEnergyJ: 5000 }, ["lowMuzzleEnergy"]],
])("gives the zero %j with the limits %j the warnings %j", (zero, thresholds, expected) => {
  const input = createTestTrajectoryInput(zero);
  const flights = sampleHuntingFlights(input, findBoreAngleRad(input));

  expect(listWarnings(findHuntingRange(flights, thresholds))).toEqual(expected);
});
