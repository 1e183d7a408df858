import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../../test/actions";
import { renderSolverTool } from "../../../../test/flows/solver";

describe.each([
  ["Shot details", "The parts"],
  ["Corrections", "Where they apply"],
  ["Truing", "Velocity or BC"],
  ["Reticle", "First or second focal plane"],
  ["Hunting range", "The longest zero"],
  ["Range card", "Wind columns"],
])("%s", (title, helpHeading) => {
  it("shows the solver's error instead of a result", async () => {
    await renderSolverTool(title, { fields: { humidity: "500" } });

    expect(screen.getByText("Enter a humidity from 0 to 100%.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Open the Solver" })).toBeVisible();
  });

  it("has its help article", async () => {
    await renderSolverTool(title);

    await pressButton("Help");

    expect(screen.getByText(helpHeading)).toBeVisible();
  });
});
