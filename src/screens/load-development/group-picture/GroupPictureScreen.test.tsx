import { fireEvent, screen } from "@testing-library/react-native";

import { advanceFrame, pressButton } from "../../../../test/actions";
import { addSession, addVenue, createSessionGroup } from "../../../../test/factories/log";
import {
  addPhotoFile,
  createAlignment,
  PHOTO_NAME,
} from "../../../../test/factories/photoMeasurement";
import { renderLog } from "../../../../test/flows/log";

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
