import { screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";

it("asks for a rifle on a fresh install", async () => {
  await renderApp();

  expect(screen.getByText("Add a rifle to start")).toBeVisible();
});

it("stores no demo data on a fresh install", async () => {
  const { services } = await renderApp();

  expect(services.keyValueStore.getAllKeys()).toEqual([]);
});
