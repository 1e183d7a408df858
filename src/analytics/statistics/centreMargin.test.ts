import { calculateCentreMargin, estimateCentreMargin } from "./centreMargin";

// The squares sum to 200 + 600 on 4 degrees of freedom, so sigma is √200. The t table gives 2.776.
it("gives the 95% margin of the centre of three shots", () => {
  const impacts = [
    { x: -10, y: -10 },
    { x: 0, y: 20 },
    { x: 10, y: -10 },
  ];

  expect(calculateCentreMargin(impacts)).toBeCloseTo((2.776 * Math.sqrt(200)) / Math.sqrt(3), 1);
});

it("has no margin for one shot", () => {
  expect(calculateCentreMargin([{ x: 5, y: 5 }])).toBeUndefined();
});

// Five shots spread over 3.07 sigma on average. The t table gives 2.306 on 8 degrees of freedom.
it("estimates the margin from the size of a group", () => {
  expect(estimateCentreMargin(30.7, 5)).toBeCloseTo((2.306 * 10) / Math.sqrt(5), 2);
});
