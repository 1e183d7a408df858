import { fireEvent, screen } from "@testing-library/react-native";

import { advanceFrame, pressButton } from "../../../../test/actions";
import { addSession, addVenue, createSessionGroup } from "../../../../test/factories/log";
import {
  addPhotoFile,
  createAlignment,
  PHOTO_NAME,
} from "../../../../test/factories/photoMeasurement";
import { renderResult } from "../../../../test/flows/loadDevelopment";
import { renderLog } from "../../../../test/flows/log";

const PICTURE_URI = "file:///cache/exports/picture/Group-20.0-mm-at-100-m.png";

const renderTappedGroup = async (failures) => {
  const shots = [{ impact: [0, 0] }, { impact: [12, 16] }, { impact: [40, 0], isFlyer: true }];
  const view = await renderResult({ failures, charges: [{ shots }] });
  await pressButton(/^Charge 41\.0 gr/);
  await pressButton("Share picture");
  return view;
};

const renderMeasuredGroup = async () => {
  const photoMeasurement = {
    alignment: createAlignment(),
    impacts: [0, 20].map((y) => ({ x: 0, y })),
  };
  const groups = [{ ...createSessionGroup(20, 100, 3), photoMeasurement }];
  await renderLog({
    addRecords: (database) => {
      addPhotoFile(database);
      addVenue(database);
      addSession(database, { venueId: "venue-1", photoNames: [PHOTO_NAME], groups });
    },
  });
  await pressButton(/1 photo$/);
  await pressButton("Share picture: group 1");
};

const firePhotoEvent = async (eventName) => {
  const photo = screen.UNSAFE_getByProps({ allowDownscaling: false, photoName: PHOTO_NAME });
  fireEvent(photo, eventName, { nativeEvent: {} });
  await advanceFrame();
};

it("draws a tapped group on the grid, with its figures and its charge", async () => {
  await renderTappedGroup();

  for (const label of [
    "Group 20.0 mm",
    "0.69 MOA",
    "0.20 MIL",
    "Distance 100 m",
    "Shots 2 + 1 called flyer",
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText(/^grid \d+ mm$/)).toBeVisible();
  expect(screen.getByText("41.0 gr · Powder A · Match rifle .308")).toBeVisible();
});

it("shares a PNG, and deletes it when the screen closes", async () => {
  const { services } = await renderTappedGroup();
  const shareFile = jest.spyOn(services.sharing, "shareFile");

  await pressButton("Share picture");
  expect(shareFile).toHaveBeenCalledWith(PICTURE_URI, "image/png");
  expect(services.fileSystem.getByteCount(PICTURE_URI)).toBeGreaterThan(0);

  await pressButton("Back");
  expect(services.fileSystem.getByteCount(PICTURE_URI)).toBeUndefined();
});

it("reports a failed capture", async () => {
  await renderTappedGroup({ capture: "fail" });

  await pressButton("Share picture");

  expect(screen.getByText(/^The picture couldn't be made/)).toBeVisible();
});

it("shows a session's group without its venue, and waits for the photo", async () => {
  await renderMeasuredGroup();
  expect(screen.getByRole("button", { name: "Share picture" })).toBeDisabled();

  await firePhotoEvent("load");

  expect(screen.getByRole("button", { name: "Share picture" })).toBeEnabled();
  expect(screen.getByLabelText("Shots 3")).toBeVisible();
  expect(screen.queryByText(/Heath Range|^grid/)).toBeNull();
});

it("falls back to the grid when the photo's file is lost", async () => {
  await renderMeasuredGroup();

  await firePhotoEvent("error");

  expect(screen.getByText(/^grid \d+ mm$/)).toBeVisible();
});
