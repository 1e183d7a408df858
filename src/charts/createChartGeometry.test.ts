import { createChartGeometry } from "./createChartGeometry";

const SIZE = { width: 288, height: 200 };

it("centres a constant series vertically", () => {
  const { plot, yScale } = createChartGeometry(
    [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
    ],
    SIZE,
  );

  expect(yScale(0)).toBe((plot.top + plot.bottom) / 2);
});

it("keeps the labels of 20 ticks at least one label width apart", () => {
  const xTickValues = Array.from({ length: 20 }, (_, index) => 40 + index * 0.3);
  const points = xTickValues.map((x) => ({ x, y: x }));

  const { xTicks } = createChartGeometry(points, SIZE, {
    xTickValues,
    formatXTick: (x) => x.toFixed(1),
  });

  // Four characters of IBM Plex Mono at 12 points are 28.8 points wide.
  expect(xTicks[1].position - xTicks[0].position).toBeGreaterThan(28.8);
});

it("starts two charts with the same longestYLabel at one position", () => {
  const axes = { longestYLabel: "-10000" };

  const narrowChart = createChartGeometry([{ x: 0, y: 5 }], SIZE, axes);
  const wideChart = createChartGeometry(
    [
      { x: 0, y: -1500 },
      { x: 1, y: 0 },
    ],
    SIZE,
    axes,
  );

  expect(narrowChart.plot.left).toBe(wideChart.plot.left);
});
