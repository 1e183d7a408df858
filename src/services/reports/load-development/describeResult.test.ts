import {
  createChargesAtHeights,
  createGroupAtHeight,
  createLoadTest,
} from "../../../../test/factories/loadTest";
import { describeCentreMovement } from "./describeResult";

const createGroups = (...heightsMm) => heightsMm.map(createGroupAtHeight);

it.each([
  [/centres move no more than shot-to-shot scatter/, { charges: createGroups(0, 2, 4) }],
  [/centres move more than shot-to-shot scatter/, { charges: createGroups(0, 80, 160) }],
  [
    /One shot per charge cannot tell/,
    { type: "ladder", charges: createChargesAtHeights([0, 9, 20]) },
  ],
])("states %s", (expected, options) => {
  expect(describeCentreMovement(createLoadTest(options))).toMatch(expected);
});

it("leaves a charge with pressure signs out of the verdict", () => {
  const charges = [
    ...createGroups(0, 2, 4),
    { ...createGroupAtHeight(300), hasPressureSigns: true },
  ];

  expect(describeCentreMovement(createLoadTest({ charges }))).toContain("may all shoot alike");
});

it("gives no verdict without a node", () => {
  expect(describeCentreMovement(createLoadTest({ charges: createGroups(0, 80) }))).toBeUndefined();
});
