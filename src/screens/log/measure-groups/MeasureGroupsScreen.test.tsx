import { screen } from "@testing-library/react-native";

import { fillFields, getField, pressButton, pressSegment } from "../../../../test/actions";
import { listStoredRecords } from "../../../../test/factories/database";
import { addSession, createSessionGroup } from "../../../../test/factories/log";
import {
  addPhotoFile,
  createAlignment,
  PHOTO_NAME,
} from "../../../../test/factories/photoMeasurement";
import { renderLog } from "../../../../test/flows/log";
import {
  markGroup,
  markScale,
  openFirstPhoto,
  openNewPhoto,
} from "../../../../test/flows/photoMeasurement";
import { Database, listPhotoFileNames } from "../../../services/storage";

const createMeasuredGroup = (sizeMm) => ({
  ...createSessionGroup(sizeMm, 100, 2),
  photoMeasurement: {
    alignment: createAlignment(),
    impacts: [0, sizeMm].map((y) => ({ x: 0, y })),
  },
});

/** Opens the editor of a session with groups of 20 and 30 mm on one photo. */
const renderMeasuredSession = async () => {
  const view = await renderLog({
    addRecords: (database) => {
      addPhotoFile(database);
      addSession(database, { photoNames: [PHOTO_NAME], groups: [20, 30].map(createMeasuredGroup) });
    },
  });
  await pressButton(/1 photo$/);
  await pressButton("Edit session");
  return view;
};

const renderNewGroupWithScale = async () => {
  const view = await renderLog();
  await pressButton("Log a session");
  await pressButton("Add a group");
  await openNewPhoto();
  await markScale();
  return view;
};

/** A 25 mm group whose centre is 10 mm left of the aim point and 20 mm below it. */
const saveGroup = async () => {
  await markGroup([0, 0], [-17.5, -30], [-2.5, -10]);
  await pressButton("Save");
};

const doubleScale = async () => {
  await openFirstPhoto("Measure on photo: group 1");
  await pressSegment("Scale");
  await fillFields({ "Length A to B": "200" });
  await pressButton("Next");
  await pressButton("Save");
};

const saveSession = async (services) => {
  await pressButton("Save session");
  return listStoredRecords(services, "shootingSessions");
};

it("stores the size, the shot count and the photo of a measured group", async () => {
  const { services } = await renderNewGroupWithScale();

  await saveGroup();
  await fillFields({ "Rounds fired": "2", "Group 1 distance": "100" });

  const [photoName] = listPhotoFileNames(new Database(services));
  expect(await saveSession(services)).toMatchObject([
    {
      photoNames: [photoName],
      groups: [
        { shotCount: 2, size: { text: "25.0" }, photoMeasurement: { alignment: { photoName } } },
      ],
    },
  ]);
});

it("shows the clicks once the group has a distance", async () => {
  await renderMeasuredSession();
  await fillFields({ "Group 1 distance": "" });
  expect(screen.getByText("Enter the group's distance to see the clicks.")).toBeVisible();

  await fillFields({ "Group 1 distance": "25" });

  // The centre is 10 mm high, which is 0.4 MIL at 25 m.
  expect(screen.getByLabelText(/^Dial to aim point: D 4\b/)).toBeVisible();
});

it("refuses a group of one hole", async () => {
  await renderNewGroupWithScale();
  await markGroup([0, 0], [10, 10]);

  await pressButton("Save");

  expect(screen.getByText("Mark at least two holes for Group 1.")).toBeVisible();
});

it("deletes the photo of a discarded session", async () => {
  const { services } = await renderNewGroupWithScale();
  await saveGroup();

  await pressButton("Back");
  await pressButton("Discard");

  expect(listPhotoFileNames(new Database(services))).toEqual([]);
});

it("applies a corrected scale to every group on the photo", async () => {
  const { services } = await renderMeasuredSession();

  await doubleScale();

  expect(await saveSession(services)).toMatchObject([
    { id: "session-1", groups: [{ size: { text: "40.0" } }, { size: { text: "60.0" } }] },
  ]);
});

it("counts a measurement as an unsaved change of the session", async () => {
  await renderMeasuredSession();
  await doubleScale();

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("asks before replacing a size that was typed over a measured one", async () => {
  await renderMeasuredSession();
  await fillFields({ "Group 2 size": "28" });

  await doubleScale();

  expect(screen.getByText(/before for Group 2\.$/)).toBeVisible();
});

it("keeps the marks with their group when an earlier group is removed", async () => {
  await renderMeasuredSession();
  await pressButton("Remove group 1");

  await doubleScale();

  expect(getField("Group 1 size")).toHaveDisplayValue("60.0");
});

it("starts a group without the marks of a removed group at its index", async () => {
  await renderMeasuredSession();
  await pressButton("Remove group 2");

  await pressButton("Add a group");

  expect(screen.getAllByLabelText(/^Dial to aim point/)).toHaveLength(1);
});

it("keeps the groups when the photo is removed", async () => {
  const { services } = await renderMeasuredSession();

  await pressButton("Remove photo 1");
  await pressButton("Remove");

  expect(await saveSession(services)).toMatchObject([
    { photoNames: [], groups: [20, 30].map(createMeasuredGroup) },
  ]);
});
