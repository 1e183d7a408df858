import { MATCH_LOAD, MATCH_RIFLE, PELLET_LOAD } from "../../../dev/sample-data/sampleRifles";
import { solveElevationMil } from "../../ballistics";
import { createZeroTrajectoryInput } from "../../validation";
import { solveTruing } from "./solveTruing";

const createInput = (load) =>
  createZeroTrajectoryInput({ rifle: MATCH_RIFLE, load, zero: load.zero });

/** Trues `values` against a shot at `distanceM` that was fired with `trueValues`. */
const solveAgainst = (values, trueValues, parameter, distanceM) => {
  const load = { ...values, id: "load-1", rifleId: "rifle-1" };
  const elevationMil = solveElevationMil(createInput({ ...load, ...trueValues }), distanceM);
  return solveTruing({ rifle: MATCH_RIFLE, load }, createInput(load), parameter, {
    distanceM,
    elevationMil,
  });
};

it("keeps the unit of the muzzle velocity", () => {
  const load = { ...MATCH_LOAD, muzzleVelocity: { text: "2800", unit: "fps" } };
  const trueValues = { muzzleVelocity: { text: "2745", unit: "fps" } };

  expect(solveAgainst(load, trueValues, "velocity", 800).truedLoad).toMatchObject(trueValues);
});

it("scales every multi-BC band and leaves the unused BC", () => {
  const threshold = { text: "600", unit: "m/s" };
  const load = { ...MATCH_LOAD, bcBands: [{ bc: ".250", threshold }, { bc: ".200" }] };
  const bcBands = [{ bc: ".275", threshold }, { bc: ".220" }];

  expect(solveAgainst(load, { bcBands }, "bc", 900).truedLoad).toMatchObject({
    bcBands,
    bc: "0.250",
  });
});

it("gives a pellet BC four decimal places", () => {
  expect(solveAgainst(PELLET_LOAD, { pelletBc: "0.0234" }, "bc", 60).truedLoad.pelletBc).toBe(
    "0.0234",
  );
});

it("refuses a BC above the valid range", () => {
  expect(solveAgainst({ ...MATCH_LOAD, bc: "1.150" }, { bc: "1.300" }, "bc", 1500)).toEqual({
    status: "implausible",
  });
});
