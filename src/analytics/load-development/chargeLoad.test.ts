import { createLoadTest, createWeight } from "../../../test/factories/loadTest";
import { findChargeRestriction } from "./chargeLoad";

const FIRED = { shots: [{ velocity: 800 }, { velocity: 803 }, { velocity: 9999 }] };

it("restricts charges without a velocity and those at or above pressure signs", () => {
  const { charges, limits } = createLoadTest({
    charges: [FIRED, {}, { ...FIRED, hasPressureSigns: true }, FIRED],
  });

  expect(charges.map((charge) => findChargeRestriction(charge, limits))).toEqual([
    undefined,
    "noVelocity",
    "pressure",
    "pressure",
  ]);
});

it("restricts only the charges above the maximum", () => {
  const { charges, limits } = createLoadTest({
    maximumCharge: createWeight("41.3"),
    charges: [FIRED, FIRED, FIRED],
  });

  expect(charges.map((charge) => findChargeRestriction(charge, limits))).toEqual([
    undefined,
    undefined,
    "maximum",
  ]);
});
