import { TICK_SPACING } from "../../src/components/ruler-dial/RulerScale";
import { performGesture } from "../actions";
import { getFacePosition, renderTargetSimulation } from "../flows/tools";

it("moves the impact marker 240 mm within one frame for 4 clicks of 0.1 MIL at 600 m", async () => {
  await renderTargetSimulation({ fields: { windSpeed: "0" } });
  const startTimeMs = jest.now();

  await performGesture("windage-dial", [{ translationX: 0 }, { translationX: -4 * TICK_SPACING }]);

  expect(getFacePosition("impact-marker").xMm).toBeCloseTo(240, 6);
  expect(jest.now() - startTimeMs).toBeLessThanOrEqual(17);
});
