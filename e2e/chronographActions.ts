import { pressButton } from "./actions";

const createCsvFile = (name, lines) => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\r\n")),
});

export const createPlainListFile = (velocities) => createCsvFile("velocities.csv", velocities);

/** A MagnetoSpeed log with one series for each array of velocities in fps. */
export const createLogFile = (series) =>
  createCsvFile(
    "LOG.CSV",
    series.flatMap((velocities, seriesIndex) => [
      "Series,Shot,Speed",
      ...velocities.map((velocity, index) => `${seriesIndex + 1},${index + 1},${velocity},ft/sec`),
      "----,----,----,----",
    ]),
  );

export const chooseChronographFile = async (page, file) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose file"),
  ]);
  await chooser.setFiles(file);
};
