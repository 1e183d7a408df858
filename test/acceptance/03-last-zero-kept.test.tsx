import { fillFields, getField, pressButton } from "../actions";
import { openLoadEditor, renderSolver } from "../flows/solver";
import { restartApp } from "../renderApp";

const ENTERED_TEXTS = {
  "Zero height": "2.810",
  "Ballistic coefficient": ".170",
  "Pellet BC": "0.030",
  "Band 1 BC": ".240",
  Length: "0.730",
};

it("shows the five values of the last zero as entered after a force-quit", async () => {
  const { services } = await renderSolver();
  await openLoadEditor();
  await pressButton("Zero height unit: mm");
  await pressButton("Add a multi-BC band");
  await fillFields(ENTERED_TEXTS);
  await pressButton("Save load");

  await restartApp(services);
  await openLoadEditor();

  for (const [label, text] of Object.entries(ENTERED_TEXTS)) {
    expect(getField(label)).toHaveDisplayValue(text);
  }
  expect(getField("Zero height unit: in")).toBeVisible();
});
