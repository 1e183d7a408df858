import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { createChargesAtHeights } from "../../../../test/factories/loadTest";
import { exportReportHtml, renderResult } from "../../../../test/flows/loadDevelopment";
import { Database, getReportDirectoryUri } from "../../../services/storage";

const listReportNames = (services) =>
  services.fileSystem.listEntryNames(getReportDirectoryUri(new Database(services), "test-1"));

it("shows the node and how far its centre moves", async () => {
  await renderResult({ charges: createChargesAtHeights([0, 30, 32, 34.2]) });

  expect(screen.getByText("41.3–41.9")).toBeVisible();
  expect(screen.getByText("The centre moves 4.2 mm across these charges.")).toBeVisible();
});

it("keeps markup in a powder name out of the whole report", async () => {
  const { services } = await renderResult({ powder: "</title><b>N140" });

  expect(await exportReportHtml(services)).not.toContain("<b>");
});

it("does not offer an OCW from an OCW", async () => {
  await renderResult();

  expect(screen.queryByRole("button", { name: "Plan OCW from Ladder" })).toBeNull();
});

it("lists the shots of a charge, with its flyer", async () => {
  await renderResult({
    charges: [{ shots: [{ velocity: 801, impact: [40, -9], isFlyer: true }] }],
  });

  await pressButton(/^Charge 41\.0 gr/);

  expect(
    screen.getByLabelText("Shot 1 · flyer, Velocity 801 m/s, Impact 9 low 40 right mm"),
  ).toBeVisible();
});

it("keeps the PDF under a readable name until its test is deleted", async () => {
  const { services } = await renderResult({ startedAt: new Date(2027, 0, 9, 12).toISOString() });

  await pressButton("Export PDF");
  expect(listReportNames(services)).toEqual(["OCW-9-Jan-2027-Match-rifle-308-Powder-A.pdf"]);
  await pressButton("Delete test");
  await pressButton("Delete");

  expect(listReportNames(services)).toEqual([]);
});

it("shows a toast and changes nothing when the export fails", async () => {
  const { services } = await renderResult({ failures: { print: "fail" } });
  const storedTests = listStoredRecords(services, "loadTests");

  await pressButton("Export PDF");

  expect(screen.getByText(/^The PDF couldn't be exported/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeEnabled();
  expect(listStoredRecords(services, "loadTests")).toEqual(storedTests);
});
