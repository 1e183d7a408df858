import { screen } from "@testing-library/react-native";
import { range } from "d3-array";

import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { fillFields, pressButton, pressSegment, pressSwitch } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addLoadTest } from "../../../../test/factories/loadTest";
import {
  addSession,
  createLocalTimestamp,
  createSessionGroup,
} from "../../../../test/factories/log";
import { addProfile } from "../../../../test/factories/profile";
import { createVelocityString } from "../../../../test/factories/velocityString";
import { renderLoadDetail } from "../../../../test/flows/rifles";
import { saveRecord, selectLoad } from "../../../services/storage";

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

it("lists its earlier zero after a change", async () => {
  await renderLoadDetail();

  await pressButton("Edit load");
  await fillFields({ "Zero distance": "200" });
  await pressButton("Save load");

  expect(screen.getAllByText(/m, height/).map((text) => text.props.children)).toEqual([
    "200 m, height 0 mm",
    "100 m, height 0 mm",
  ]);
});

it("is duplicated and can then be used in the solver", async () => {
  await renderLoadDetail();

  await pressButton("Duplicate");
  await pressButton("Use in the Solver");

  expect(screen.getByLabelText(/^Selected load: .*175 gr match copy/)).toBeVisible();
});

it("is deleted, and names the load that replaces it in the solver", async () => {
  const { services } = await renderLoadDetail({
    addRecords: (database) => {
      addProfile(database, { loadId: "load-2", load: { name: "Second" } });
      selectLoad(database, "load-1");
    },
  });

  await pressButton("Delete load");
  await pressButton("Delete");

  expect(listStoredRecords(services, "loads")).toMatchObject([{ id: "load-2" }]);
  expect(screen.getByText("The Solver now uses Second in Match rifle .308.")).toBeVisible();
});

describe("an offset", () => {
  const renderWithOffset = () => renderLoadDetail({ load: { offsets: [SUPPRESSOR_OFFSET] } });

  it("is added with the side of each axis", async () => {
    await renderWithOffset();
    await pressButton("Add offset");
    await fillFields({ Name: "Cold bore", Height: "0,2", Sideways: "0.1" });
    await pressSegment("Left");

    await pressButton("Save offset");

    expect(screen.getByText("0.2 MIL high, 0.1 left")).toBeVisible();
  });

  it("keeps its sides and its switch when it is edited", async () => {
    await renderWithOffset();
    await pressSwitch("Suppressor");
    await pressButton("Edit Suppressor");
    await fillFields({ Height: "0.4" });

    await pressButton("Save offset");

    expect(screen.getByText("0.4 MIL low, 0.2 right")).toBeVisible();
    expect(screen.getByRole("switch", { name: "Suppressor" })).toBeChecked();
  });

  it("is deleted after asking", async () => {
    await renderWithOffset();
    await pressButton("Edit Suppressor");

    await pressButton("Delete offset");
    await pressButton("Delete");

    expect(screen.getByText(/^Does a suppressor or a cold bore/)).toBeVisible();
  });
});
