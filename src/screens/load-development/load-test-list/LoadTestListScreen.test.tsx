import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../../test/actions";
import { addLoadTest } from "../../../../test/factories/loadTest";
import { renderLoadTest, renderLoadTestList } from "../../../../test/flows/loadDevelopment";
import { renderApp } from "../../../../test/renderApp";

it("asks for a rifle before the first test", async () => {
  await renderApp();
  await openTab("Load Dev");

  await pressButton("New test");

  expect(screen.getByText("Add a rifle to start")).toBeVisible();
});

it("lists a test in recording first, with its progress", async () => {
  await renderLoadTestList({
    addRecords: (database) => {
      addLoadTest(database, { id: "ladder", type: "ladder", status: "recorded" });
      addLoadTest(database, { charges: [{ recordedAt: "2027-01-02T12:00:00.000Z" }] });
    },
  });

  expect(screen.getAllByRole("button", { name: /Powder A/ })[0]).toHaveAccessibleName(
    /^OCW · Powder A, Recording, .*175 gr match, 41\.0–41\.6 gr · 100 m .* 1 of 3 charges saved$/,
  );
});

it("is empty after its only test is deleted", async () => {
  await renderLoadTest({ status: "planned" });

  await pressButton("Delete test");
  await pressButton("Delete");

  expect(screen.getByText("No tests yet")).toBeVisible();
});
