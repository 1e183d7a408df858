/** A MagnetoSpeed log with one series for each array of velocities in fps. */
export const createLogLines = (series) =>
  series.flatMap((velocities, seriesIndex) => [
    "Series,Shot,Speed",
    ...velocities.map((velocity, index) => `${seriesIndex + 1},${index + 1},${velocity},ft/sec`),
  ]);
