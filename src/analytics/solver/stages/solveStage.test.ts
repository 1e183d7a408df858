import { MATCH_RIFLE } from "../../../../dev/sample-data/sampleRifles";
import { createTarget } from "../../../../test/factories/stage";
import { createTestTrajectoryInput } from "../../../../test/factories/trajectoryInput";
import { findBoreAngleRad, integrateFlight } from "../../../ballistics";
import { calculateCorrections } from "../calculateCorrections";
import { solveStage } from "./solveStage";

const trajectoryInput = createTestTrajectoryInput({
  windSpeedMps: 4,
  windDirectionDeg: 60,
  shotAngleDeg: 25,
  spin: { twistMmPerTurn: 254, twistDirection: "right", diameterMm: 7.82, lengthMm: 31.5 },
  includesSpinDrift: true,
  includesCrosswindJump: true,
  coriolis: { latitudeDeg: 51, azimuthDeg: 290 },
});
const boreAngleRad = findBoreAngleRad(trajectoryInput);

const solveTargets = (targets, windSpeedsMps) =>
  solveStage(
    { profile: { rifle: MATCH_RIFLE }, trajectoryInput, boreAngleRad },
    targets,
    windSpeedsMps.map((speed) => ({ text: String(speed), unit: "m/s" })),
  );

/** The corrections that Solver home shows at 900 m. */
const solveShot = (changes) =>
  calculateCorrections(
    integrateFlight({ ...trajectoryInput, ...changes }, boreAngleRad, [900])[0],
    MATCH_RIFLE,
  );

it.each([
  { shotAngle: 15, bearing: 110, windDirectionDeg: 310, azimuthDeg: 40 },
  { shotAngle: -20, bearing: -45, windDirectionDeg: 105, azimuthDeg: 245 },
])(
  "agrees with a single shot at a shot angle of $shotAngle° and a bearing of $bearing°",
  ({ shotAngle, bearing, windDirectionDeg, azimuthDeg }) => {
    const coriolis = { latitudeDeg: 51, azimuthDeg };
    const changes = { shotAngleDeg: shotAngle, windDirectionDeg, coriolis };

    const [, { elevation, windages }] = solveTargets(
      [createTarget(950), createTarget(900, { shotAngle, bearing })],
      [3, 5],
    );

    expect(elevation.offsetMm).toBeCloseTo(solveShot(changes).elevation.offsetMm, 0);
    expect(windages).toEqual(
      [3, 5].map((windSpeedMps) => solveShot({ ...changes, windSpeedMps }).windage),
    );
  },
);

it.each([
  [4, 4],
  [3, 8],
])("gives the elevation in the solver's wind for a bracket of %d to %d m/s", (low, high) => {
  const [{ elevation }] = solveTargets([createTarget(900)], [low, high]);

  expect(elevation.offsetMm).toBeCloseTo(solveShot({ shotAngleDeg: 0 }).elevation.offsetMm, 0);
});
