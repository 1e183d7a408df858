import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { renderSolverTool } from "../../../../test/flows/solver";

const renderRangeCard = (options) => renderSolverTool("Range card", options);

const exportMarkup = async ({ printer }) => {
  const printToFile = jest.spyOn(printer, "printToFile");
  await pressButton("Export PDF");
  return printToFile.mock.calls[0][0];
};

it("previews the drop and the wind columns", async () => {
  await renderRangeCard();

  expect(
    screen.getByLabelText(
      "Range 600 m, Drop U 4.7 MIL, Wind 0.7 2 m/s, Wind 1.3 4 m/s, Wind 2.0 6 m/s",
    ),
  ).toBeVisible();
});

it("exports the load, the conditions and the rows", async () => {
  const { services } = await renderRangeCard();

  const text = (await exportMarkup(services)).replace(/(<[^>]+>|\s)+/g, " ");

  expect(text).toContain("175 gr match · 850 m/s · zero 100 m");
  expect(text).toContain("15 °C · 1013.3 hPa · 0% · no wind");
  expect(text).toMatch(/ 600 U 4\.7 518 152\d 0\.7 1\.3 2\.0 /);
});

it("widens the step of a table that does not fit the page", async () => {
  await renderRangeCard();

  await fillFields({ Step: "10", "Out to": "2000" });

  expect(screen.getByText("A card holds 100 rows, so it uses a step of 20 m.")).toBeVisible();
});

it("blocks the export while the step is invalid", async () => {
  await renderRangeCard();

  await fillFields({ Step: "" });

  expect(screen.getByText("Enter a step from 10 to 100.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});

it("shows an error when printing fails", async () => {
  await renderRangeCard({ failures: { print: "fail" } });

  await pressButton("Export PDF");

  expect(screen.getByText(/PDF couldn't be/)).toBeVisible();
});
