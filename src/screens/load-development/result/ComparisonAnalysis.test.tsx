import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { createCircularGroup, createComparisonOptions } from "../../../../test/factories/loadTest";
import { exportReportHtml, renderResult } from "../../../../test/flows/loadDevelopment";

const renderComparison = () =>
  renderResult(
    createComparisonOptions({ "Lot 1": createCircularGroup(9), "Lot 2": createCircularGroup(3) }),
  );

it("ranks the variants from the tightest, and omits velocities if there are none", async () => {
  await renderComparison();

  expect(screen.getByRole("img", { name: /^Mean radius\. Lot 2: .* Lot 1: / })).toBeVisible();
  expect(screen.queryByText("Velocity SD")).toBeNull();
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
