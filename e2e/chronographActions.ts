import { createLogLines } from "../test/factories/magnetoSpeedLog";
import { pressButton } from "./actions";

const createCsvFile = (name, lines) => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\r\n")),
});

export const createPlainListFile = (velocities) => createCsvFile("velocities.csv", velocities);

export const createLogFile = (series) => createCsvFile("LOG.CSV", createLogLines(series));

export const chooseChronographFile = async (page, file) => {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose file"),
  ]);
  await chooser.setFiles(file);
};
