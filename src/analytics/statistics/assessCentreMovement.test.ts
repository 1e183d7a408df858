import { createNormalSamples } from "../../../test/factories/normalSamples";
import { assessCentreMovement } from "./assessCentreMovement";

const ORIGIN = { x: 0, y: 0 };

/** Three shots with a variance of 1 on each axis. */
const createGroup = (centre) =>
  [-1, 0, 1].map((offset) => ({ x: centre.x + offset, y: centre.y + offset }));

describe("assessCentreMovement", () => {
  // F = 1.5 × shift², and the tabulated 2.5% point of F(1, 4) is 12.22: a shift of 2.854.
  it.each([
    [{ x: 2.86, y: 0 }, "exceedsScatter"],
    [{ x: 0, y: 2.86 }, "exceedsScatter"],
    [{ x: 2.85, y: 2.85 }, "withinScatter"],
  ])("assesses a shift of %j as %s", (centre, expected) => {
    expect(assessCentreMovement([createGroup(ORIGIN), createGroup(centre)])).toBe(expected);
  });

  it("accepts unequal and empty groups", () => {
    expect(assessCentreMovement([createGroup(ORIGIN), [], [{ x: 0, y: 50 }]])).toBe(
      "exceedsScatter",
    );
  });

  it("finds no movement when all impacts are equal", () => {
    expect(assessCentreMovement([[ORIGIN, ORIGIN], [ORIGIN]])).toBe("withinScatter");
  });

  it("cannot tell from one shot per charge", () => {
    const verdict = assessCentreMovement([[ORIGIN], [{ x: 0, y: 50 }], []]);

    expect(verdict).toBe("oneShotPerCharge");
  });

  it("cannot tell from one charge", () => {
    expect(assessCentreMovement([createGroup(ORIGIN), []])).toBe("tooFewCharges");
  });

  describe("over 2,000 tests of 7 identical charges × 3 shots", () => {
    const TEST_COUNT = 2000;
    const normalSamples = createNormalSamples(TEST_COUNT * 7 * 3 * 2);

    it.each([
      ["round", 1],
      ["strung 3:1", 3],
    ])("calls the movement of %s groups real in 3–7%%", (_, verticalSigma) => {
      const samples = [...normalSamples];
      const createImpact = () => ({ x: samples.pop(), y: verticalSigma * samples.pop() });
      const createTest = () =>
        Array.from({ length: 7 }, () => Array.from({ length: 3 }, createImpact));

      const verdicts = Array.from({ length: TEST_COUNT }, () => assessCentreMovement(createTest()));

      const falsePositiveRate =
        verdicts.filter((verdict) => verdict === "exceedsScatter").length / TEST_COUNT;
      expect(falsePositiveRate).toBeGreaterThanOrEqual(0.03);
      expect(falsePositiveRate).toBeLessThanOrEqual(0.07);
    });
  });
});
