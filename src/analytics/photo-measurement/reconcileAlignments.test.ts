import { reconcileAlignments } from "./reconcileAlignments";

// One photo unit is 1 mm.
const ALIGNMENT = {
  photoName: "target.jpg",
  quarterTurnCount: 0,
  scalePoints: [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
  ],
  knownLength: { text: "100", unit: "mm" },
  aimPoint: { x: 50, y: 50 },
};
const SECOND_CHARGE = { photoAlignment: ALIGNMENT, shots: [{ impact: { x: 10, y: 5 } }] };

const reconcileSecondCharge = (type, firstAlignmentChanges) =>
  reconcileAlignments({ type }, [
    { photoAlignment: { ...ALIGNMENT, ...firstAlignmentChanges }, shots: [] },
    SECOND_CHARGE,
  ])[1];

it.each([
  ["a doubled scale", "ocw", { knownLength: { text: "200", unit: "mm" } }, { x: 20, y: 10 }],
  ["a quarter turn clockwise", "ocw", { quarterTurnCount: 1 }, { x: 5, y: -10 }],
  ["a Ladder's moved aim point", "ladder", { aimPoint: { x: 54, y: 51 } }, { x: 6, y: 4 }],
])("applies %s to a charge that the save did not reach", (_, type, changes, expectedImpact) => {
  expect(reconcileSecondCharge(type, changes).shots[0].impact).toEqual(expectedImpact);
});

it("leaves an OCW charge with its own aim point unchanged", () => {
  expect(reconcileSecondCharge("ocw", { aimPoint: { x: 0, y: 0 } })).toBe(SECOND_CHARGE);
});

it("leaves a charge on another photo unchanged", () => {
  expect(reconcileSecondCharge("ocw", { photoName: "other.jpg", quarterTurnCount: 1 })).toBe(
    SECOND_CHARGE,
  );
});
