import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../../../../test/actions";
import { addThreeSessions, listButtonLabels, renderLog } from "../../../../test/flows/log";

const renderSessionDetail = async () => {
  await renderLog({ seed: addThreeSessions });
  await pressButton(/2 Mar 2024/);
};

it("shows a group in MOA and MIL", async () => {
  await renderSessionDetail();

  expect(
    screen.getByLabelText("Range 100 m, Shots 5, Size 20 mm, MOA 0.69, MIL 0.20"),
  ).toBeVisible();
});

it("shows an edit after saving", async () => {
  await renderSessionDetail();

  await pressButton("Edit session");
  await fillFields({ "Rounds fired": "25", "Group 1 distance": "200" });
  await pressButton("Save session");

  expect(screen.getByLabelText("Rounds 25")).toBeVisible();
  expect(screen.getByLabelText("Best group 0.34 MOA")).toBeVisible();
});

it("shows only the conditions that were entered", async () => {
  await renderSessionDetail();

  await pressButton("Edit session");
  await pressButton("Enter by hand");
  await fillFields({ "Wind direction": "270" });
  await pressButton("Save session");

  expect(screen.getByLabelText("Wind direction: 9 o'clock")).toBeVisible();
  expect(screen.queryByText("Temperature")).toBeNull();
});

it("deletes the session after the confirmation", async () => {
  await renderSessionDetail();

  await pressButton("Delete session");
  await pressButton("Delete");

  expect(listButtonLabels(/rounds/)).toEqual([
    expect.stringContaining("16 Mar 2024"),
    expect.stringContaining("10 Feb 2024"),
  ]);
});
