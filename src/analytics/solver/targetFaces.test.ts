import { formatQuantity } from "../../units";
import { findNearestFace } from "./targetFaces";

it.each([
  ["targetRifle", 25, "300 yd"],
  ["targetRifle", 548.64, "600 yd"],
  ["targetRifle", 610, "600 m"],
  ["targetRifle", 2000, "1000 yd"],
  ["fClass", 400, "500 yd"],
])("finds the %s face for %d m: %s", (discipline, distanceM, expectedDistance) => {
  expect(formatQuantity(findNearestFace(discipline, distanceM).distance)).toBe(expectedDistance);
});
