import { screen } from "@testing-library/react-native";
import { range } from "d3-array";

import { advanceTime, fillFields, openTab, pressButton } from "../../../test/actions";
import { renderSolver } from "../../../test/flows/solver";
import { LOAD_DEVELOPMENT_SCREENS } from "./loadDevelopmentScreens";

const OTHER_TAB_TITLES = ["Load Dev", "Log", "Tools", "More"];

const preloadAllTabs = async () => {
  for (let index = 0; index < OTHER_TAB_TITLES.length; index += 1) await advanceTime(1000);
};

const listMountedTitles = () =>
  screen
    .getAllByRole("heading", { includeHiddenElements: true })
    .map(({ props }) => props.children)
    .filter((title) => OTHER_TAB_TITLES.includes(title));

it("mounts one tab after a second without input", async () => {
  await renderSolver();

  await advanceTime(1000);

  expect(listMountedTitles()).toEqual(["Load Dev"]);
});

it("mounts every tab after one second each", async () => {
  await renderSolver();

  await preloadAllTabs();

  expect(listMountedTitles()).toEqual(OTHER_TAB_TITLES);
});

it("mounts no tab while the distance keeps changing", async () => {
  await renderSolver();

  for (const distance of range(500, 504)) {
    await fillFields({ "Target distance": String(distance) });
    await advanceTime(800);
  }

  expect(listMountedTitles()).toEqual([]);
});

it("keeps the open screen as the only one that screen readers reach", async () => {
  await renderSolver();
  await pressButton("Table");

  await preloadAllTabs();

  expect(screen.getByRole("heading")).toHaveTextContent("Drop table");
});

it("shows a change that was made after the tab was preloaded", async () => {
  await renderSolver();
  await preloadAllTabs();
  await fillFields({ "Target distance": "435" });

  await openTab("Tools");

  expect(screen.getByText(/435 m/)).toBeVisible();
});

describe("with a tab that throws while it is preloaded", () => {
  const { component } = LOAD_DEVELOPMENT_SCREENS.LoadTestList;
  const FailingScreen = () => {
    throw new Error("Simulated screen failure");
  };

  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation();
    LOAD_DEVELOPMENT_SCREENS.LoadTestList.component = FailingScreen;
  });

  afterEach(() => {
    console.error.mockRestore();
    LOAD_DEVELOPMENT_SCREENS.LoadTestList.component = component;
  });

  it("keeps the open screen", async () => {
    await renderSolver();

    await preloadAllTabs();

    expect(screen.getByLabelText("Target distance")).toBeVisible();
  });

  it("mounts the tabs after it", async () => {
    await renderSolver();

    await preloadAllTabs();

    expect(listMountedTitles()).toEqual(["Log", "Tools", "More"]);
  });

  it("offers a way back when that tab is opened", async () => {
    await renderSolver();
    await preloadAllTabs();

    await openTab("Load Dev");

    expect(screen.getByRole("button", { name: "Back to the Solver" })).toBeVisible();
  });
});
