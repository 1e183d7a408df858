import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import {
  createChargesAtHeights,
  createCircularGroup,
  createComparisonOptions,
  createGroupAtHeight,
} from "../../../../test/factories/loadTest";
import {
  exportCsvText,
  exportReportHtml,
  renderResult,
} from "../../../../test/flows/loadDevelopment";
import { Database, getReportDirectoryUri } from "../../../services/storage";

const listReportNames = (services) =>
  services.fileSystem.listEntryNames(getReportDirectoryUri(new Database(services), "test-1"));

it("shows the node of an OCW with its verdict, and offers no further OCW", async () => {
  await renderResult({ charges: createChargesAtHeights([0, 30, 32, 34.2]) });

  expect(screen.getByText("41.3–41.9")).toBeVisible();
  expect(screen.getByText("The centre moves 4.2 mm across these charges.")).toBeVisible();
  expect(screen.getByText(/^One shot per charge cannot tell/)).toBeVisible();
  expect(screen.queryByText("Plan OCW from Ladder")).toBeNull();
});

it("keeps markup in a powder name out of the whole report", async () => {
  const { services } = await renderResult({ powder: "</title><b>N140" });

  expect(await exportReportHtml(services)).not.toContain("<b>");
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

// Chi-square quantiles at 95% and 5%: 5.991 and 0.1026 for 2 degrees of freedom, 9.488 and 0.7107
// for 4. The mean radius is 10 mm × 1.2533 / 0.9400, where the divisor is c4.
it("shows SD and mean radius with their 90% intervals on screen and in the report", async () => {
  const { services } = await renderResult({ charges: [createGroupAtHeight(0)] });

  expect(
    screen.getByLabelText(
      "Charge 41.0 gr, SD 10.0 m/s, 90% range 5.8–44.2 m/s, Expected radius 13.3 mm, 90% range 8.7–31.6 mm",
    ),
  ).toBeVisible();
  expect(await exportReportHtml(services)).toContain(
    "<td>10.0</td><td>5.8–44.2</td><td>13.3</td><td>8.7–31.6</td>",
  );
});

it("omits the figures that need two shots from a one-shot Ladder", async () => {
  await renderResult({ type: "ladder", charges: [{ shots: [{ velocity: 800, impact: [0, 9] }] }] });

  expect(screen.getByLabelText("Charge 41.0 gr, No. 1, Avg 800 m/s, Height 9.0 mm")).toBeVisible();
  expect(screen.queryByText("What the numbers prove")).toBeNull();
});

it("exports the shots as CSV", async () => {
  const { services } = await renderResult({
    charges: [{ shots: [{ velocity: 801, impact: [4, 9] }] }],
  });

  expect(await exportCsvText(services)).toMatch(/^41(\.0)?,1,801,4,9,100,/m);
});

describe("a comparison", () => {
  const renderComparison = () =>
    renderResult(
      createComparisonOptions({ "Lot 1": createCircularGroup(9), "Lot 2": createCircularGroup(3) }),
    );

  it("ranks the variants from the tightest, and omits velocities if there are none", async () => {
    await renderComparison();

    expect(screen.getByRole("img", { name: /^Mean radius\. Lot 2: .* Lot 1: / })).toBeVisible();
    expect(screen.queryByText("Velocity SD")).toBeNull();
  });

  it("says on request what each pair proves", async () => {
    await renderComparison();

    await pressButton("What is proven, Mean radius");

    expect(screen.getByLabelText("Lot 2: Tighter than Lot 1.")).toBeVisible();
  });

  it("opens the shots of a group, without offering it as a charge", async () => {
    await renderComparison();

    await pressButton("Group of Lot 2, 10 shots");

    expect(screen.getByText("Variant 2")).toBeOnTheScreen();
    expect(screen.queryByText(/this charge/)).toBeNull();
  });

  it("reports a corrected name and the notes as text, with every shot", async () => {
    const { services } = await renderComparison();
    await pressButton("Correct details");
    await fillFields({ "Variant 1": "<b>Lot", Notes: "<i>Gusty" });
    await pressButton("Save details");

    const reportHtml = await exportReportHtml(services);

    expect(reportHtml).toContain("Tighter than &#60;b&#62;Lot.");
    expect(reportHtml).toContain("&#60;i&#62;Gusty");
    expect(reportHtml).toContain("Shot 10");
  });

  it("asks before it records a charge above the maximum, and then suggests nothing", async () => {
    await renderComparison();
    await pressButton("Correct details");
    await fillFields({ Powder: "N140", Charge: "43", "Maximum charge from your manual": "42" });

    await pressButton("Save details");
    await pressButton("Save anyway");

    expect(screen.getByText("No variant to suggest")).toBeVisible();
  });
});
