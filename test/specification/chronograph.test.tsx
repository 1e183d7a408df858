import { screen } from "@testing-library/react-native";

import { fillFields, getField, openTab, pressButton, pressSegment } from "../actions";
import { addSample, writePickedFile } from "../factories/backup";
import { exportReportHtml } from "../flows/loadDevelopment";
import { renderApp } from "../renderApp";

const FOULER = 700;
const ROUNDS = [
  [810, 815, 820, 825, 830, 835, 840],
  [812, 817, 822, 827, 832, 837, 842],
  [814, 819, 824, 829, 834, 839, 844],
];

const renderImportedOcw = async () => {
  const { services } = await renderApp({ addRecords: addSample });
  const temporaryUri = writePickedFile(services.fileSystem, [FOULER, ...ROUNDS.flat()].join("\n"));
  services.documentPicker.pickDocuments = async () => [
    { temporaryUri, fileName: "velocities.csv" },
  ];
  await openTab("Load Dev");
  await pressButton(/^OCW · Powder A/);
  await pressButton("Correct details");
  await pressButton("Import chronograph");
  await pressButton(/^Choose (a )?file/);
  await pressSegment("m/s");
  await pressButton("Preview");
  await pressButton("Drop reading 1");
  await pressButton("Import 21 velocities");
  await pressButton("Replace");
  await pressButton("Back");
  return { services };
};

it("gives intervals for imported velocities, on screen and in the report", async () => {
  const { services } = await renderImportedOcw();

  expect(
    screen.getByLabelText(/^Charge 41\.6 gr, SD 2\.0 m\/s, 90% range 1\.2–8\.8/),
  ).toBeVisible();
  expect(await exportReportHtml(services)).toContain("<td>1.2–8.8</td>");
});

it("makes a load for the solver from imported velocities", async () => {
  await renderImportedOcw();

  await pressButton(/^Charge 41\.6 gr/);
  await pressButton("Use this charge");
  expect(getField("Muzzle velocity")).toHaveDisplayValue("827");
  await fillFields({ "Zero height": "0" });
  await pressButton("Save load");
  await openTab("Solver");

  expect(screen.getByRole("button", { name: /41\.6 gr Powder A/ })).toBeVisible();
});
