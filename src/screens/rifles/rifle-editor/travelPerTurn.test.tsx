import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { openRifleDetail, renderSolver, renderSolverTool } from "../../../../test/flows/solver";

/** The default solution of `renderSolver` is 4.7 MIL. */
const OPTIONS = { rifle: { travelPerTurn: "4" } };

it.each([
  ["6,5", "6.5"],
  ["", undefined],
])("stores a travel per turn of %j as %j", async (text, expected) => {
  const { services } = await renderSolver(OPTIONS);
  await openRifleDetail();
  await pressButton("Edit rifle");

  await fillFields({ "Travel per turn": text });
  await pressButton("Save rifle");

  expect(listStoredRecords(services, "rifles")[0].travelPerTurn).toBe(expected);
});

it("shows the turns on Solver home", async () => {
  await renderSolver(OPTIONS);

  expect(screen.getByLabelText(/4\.7 MIL, 1 turn \+ 0\.7, 47 clicks/)).toBeVisible();
});

it("shows the turns in the drop table", async () => {
  await renderSolver(OPTIONS);

  await pressButton("Table");

  expect(screen.getByLabelText(/^Range 600 m, .*, 1 turn \+ 0\.7 MIL$/)).toBeVisible();
});

it("shows the turns in Shot details", async () => {
  await renderSolverTool("Shot details", OPTIONS);

  expect(screen.getByText("1 turn + 0.7 MIL")).toBeVisible();
});

it("prints the turns beside the drop on the range card", async () => {
  const { services } = await renderSolverTool("Range card", OPTIONS);
  const printToFile = jest.spyOn(services.printer, "printToFile");

  await pressButton("Export PDF");

  expect(printToFile.mock.calls[0][0]).toContain("<td>U 4.7</td><td>1+0.7</td>");
});
