import { createDraft, createSetup } from "../../../test/factories/measurementDraft";
import { findDraftError } from "./findDraftError";

const THREE_CORNERS = [
  [-250, -250],
  [250, -250],
  [250, 250],
];

const createScalePoints = (separationUnits) => [0, separationUnits].map((x) => [x, 0]);

it.each([
  ["missingScalePoint", "scale", { scale: [] }],
  ["shortScale", "scale", { scale: createScalePoints(9) }],
  ["invalidLength", "scale", { knownLength: { text: "", unit: "mm" } }],
  ["missingCorner", "scale", { scaleMethod: "a4", scale: THREE_CORNERS }],
  ["invalidCorners", "scale", { scaleMethod: "a4", scale: [...THREE_CORNERS, [100, -100]] }],
  ["impactOutOfRange", "scale", { scale: createScalePoints(10), holes: [[0, 501]] }],
  ["missingAimPoint", "aim", { aim: [] }],
  ["noHoles", "holes", { holes: [] }],
])("reports %s at the %s step", (reason, step, options) => {
  expect(findDraftError(createSetup({}), createDraft(options))).toMatchObject({ reason, step });
});

it("accepts one measured group beside an empty one", () => {
  expect(findDraftError(createSetup({}, {}), createDraft())).toBeUndefined();
});
