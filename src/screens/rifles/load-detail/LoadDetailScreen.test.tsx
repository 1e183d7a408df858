import { screen } from "@testing-library/react-native";
import { range } from "d3-array";

import { fillFields, pressButton } from "../../../../test/actions";
import { addLoadTest } from "../../../../test/factories/loadTest";
import {
  addSession,
  createLocalTimestamp,
  createSessionGroup,
} from "../../../../test/factories/log";
import { createVelocityString } from "../../../../test/factories/velocityString";
import { renderLoadDetail } from "../../../../test/flows/rifles";
import { saveRecord } from "../../../services/storage";

const addLoadSession = (database, overrides) =>
  addSession(database, { rifleId: "rifle-1", loadId: "load-1", ...overrides });

it("shows the entered velocity while nothing is measured", async () => {
  await renderLoadDetail();

  expect(screen.getByLabelText("Velocity 850 m/s")).toBeVisible();
  expect(screen.getByText(/^Nothing measured yet/)).toBeVisible();
});

it("shows a string's velocity, and the different one that the solver uses", async () => {
  await renderLoadDetail({
    addRecords: (database) =>
      saveRecord(database, "velocityStrings", createVelocityString([838, 840, 842])),
  });

  expect(screen.getByLabelText("Velocity 840 m/s")).toBeVisible();
  expect(screen.getByText(/^SD from 3 shots\. The Solver uses 850\sm\/s\.$/)).toBeVisible();
  expect(screen.getByRole("button", { name: /^Velocity string, 12 May 2026/ })).toBeVisible();
});

it("shows the mean radius of its groups with their shot count", async () => {
  // For two shots 36.5447 mm apart, the R package shotGroups gives a Rayleigh mean radius of 25.841 mm.
  const groups = [createSessionGroup(36.5447, 10, 2)];

  await renderLoadDetail({ addRecords: (database) => addLoadSession(database, { groups }) });

  expect(screen.getByLabelText("Mean radius 2.58 MIL")).toBeVisible();
  expect(screen.getByText("Mean radius from one group of 2 shots.")).toBeVisible();
});

it("lists its history from the newest, and the older part on request", async () => {
  await renderLoadDetail({
    addRecords: (database) => {
      addLoadTest(database, { startedAt: createLocalTimestamp("2024-03-01T10:00") });
      for (const index of range(5)) addLoadSession(database, { id: `session-${index}` });
    },
  });
  expect(screen.queryByRole("button", { name: /^OCW/ })).toBeNull();

  await pressButton("Show older");

  expect(screen.getByRole("button", { name: /^OCW, 1 Mar 2024/ })).toBeVisible();
});

it("is found by a search for its notes", async () => {
  await renderLoadDetail({ load: { notes: "Best in the wet" } });
  await pressButton("Back");
  await pressButton("Back");

  await fillFields({ "Search loads": "dry" });
  expect(screen.getByText("No load matches")).toBeVisible();

  await fillFields({ "Search loads": "wet" });
  await pressButton(/^175 gr match,/);
  expect(screen.getByText("Best in the wet")).toBeVisible();
});
