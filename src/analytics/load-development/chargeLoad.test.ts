import { createLoadTest } from "../../../test/factories/loadTest";
import { findChargeRestriction } from "./chargeLoad";

const FIRED = { shots: [{ velocity: 800 }, { velocity: 803 }, { velocity: 9999 }] };

it("restricts charges without a velocity and those at or above pressure signs", () => {
  const { charges } = createLoadTest({
    charges: [FIRED, {}, { ...FIRED, hasPressureSigns: true }, FIRED],
  });

  expect(charges.map((charge) => findChargeRestriction(charges, charge))).toEqual([
    undefined,
    "noVelocity",
    "pressure",
    "pressure",
  ]);
});
