import { TICK_SPACING } from "../../src/components/ruler-dial/RulerScale";
import { performGesture } from "../actions";
import { getFacePosition, renderTargetSimulation } from "../flows/tools";

it("moves the impact marker 240 mm within one frame for 4 clicks of 0.1 MIL at 600 m", async () => {
  await renderTargetSimulation({ fields: { windSpeed: "0" } });
  expect(getFacePosition("impact-marker").xMm).toBeCloseTo(0, 6);

  // The fake clock advances by one frame only, so a debounced update would not be drawn.
  await performGesture("windage-dial", [{ translationX: 0 }, { translationX: -4 * TICK_SPACING }]);

  expect(getFacePosition("impact-marker").xMm).toBeCloseTo(240, 6);
});
