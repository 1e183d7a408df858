import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { renderResult, tapTarget } from "../../../../test/flows/loadDevelopment";

const renderCorrectDetails = async (options) => {
  await renderResult(options);
  await pressButton("Correct details");
};

it("saves a charge weight together with shots that were added meanwhile", async () => {
  await renderCorrectDetails();

  await fillFields({ "Charge 2": "41,4" });
  await pressButton("Shots and photos of charge 2");
  await fillFields({ "Shot 1 velocity": "801" });
  await tapTarget(0, 0);
  await tapTarget(12, 16);
  await pressButton("Done");
  await pressButton("Save details");

  expect(screen.getByLabelText(/^Charge 41\.4 gr, Avg 801 m\/s.*Group 20\.0 mm/)).toBeVisible();
});

it("marks a misloaded charge above the maximum, and records it after asking", async () => {
  await renderCorrectDetails({ maximumCharge: { text: "42.8", unit: "gr" } });

  await fillFields({ "Charge 2": "47.2" });
  expect(screen.getByText("Above your maximum of 42.8 gr")).toBeVisible();
  await pressButton("Save details");
  await pressButton("Save anyway");

  expect(screen.getByLabelText(/^Charge 47\.2 gr/)).toBeVisible();
  expect(screen.getByText("47.2 gr: Above your maximum of 42.8 gr.")).toBeVisible();
});

it("refuses a blank charge", async () => {
  await renderCorrectDetails();

  await fillFields({ "Charge 2": "" });
  await pressButton("Save details");

  expect(screen.getByText("Enter a charge from 0.5 to 300 gr.")).toBeVisible();
});

it("keeps the distance when the change is discarded", async () => {
  await renderCorrectDetails();
  await fillFields({ "Distance shot": "200" });

  await pressButton("Back");
  expect(screen.getByText(/Shots and photos are already stored, and stay/)).toBeVisible();
  await pressButton("Discard");

  expect(screen.getByText("shot at 100 m")).toBeVisible();
});
