import { fireEvent, screen } from "@testing-library/react-native";

import { advanceFrame, pressButton } from "../../../test/actions";
import { listStoredRecords } from "../../../test/factories/database";
import { renderRecording } from "../../../test/flows/loadDevelopment";

const listPhotoFiles = ({ fileSystem }) =>
  fileSystem.listEntryNames(fileSystem.getDocumentUri("generations", "1", "photos"));

it("keeps a photo in the documents until its removal is confirmed", async () => {
  const { services } = await renderRecording();
  await pressButton("Take photo");
  await pressButton("Remove photo 1");
  await pressButton("Cancel");
  expect(listPhotoFiles(services)).toHaveLength(1);

  await pressButton("Remove photo 1");
  await pressButton("Remove");

  expect(listPhotoFiles(services)).toEqual([]);
});

it("adds the other photos when the picker names files that it never wrote", async () => {
  const { services } = await renderRecording();
  const temporaryUris = ["a", "b", "c"].map((name) => `file:///tmp/${name}.jpg`);
  services.fileSystem.writeBase64(temporaryUris[1], "AAAA");
  services.camera.pickPhotos = async () => ({ status: "captured", temporaryUris });

  await pressButton("From library");

  expect(listStoredRecords(services, "chargeResults")[0].photoNames).toHaveLength(1);
  expect(screen.getByText(/^2 photos couldn't be added/)).toBeVisible();
});

it("opens the camera once on a double tap", async () => {
  const { services } = await renderRecording();
  const takePhoto = jest.spyOn(services.camera, "takePhoto");
  const button = screen.getByRole("button", { name: "Take photo" });

  fireEvent.press(button, { nativeEvent: {} });
  fireEvent.press(button, { nativeEvent: {} });
  await advanceFrame();

  expect(takePhoto).toHaveBeenCalledTimes(1);
});

it.each([
  ["unavailable", /^This phone has no camera/],
  ["failed", /^The photo couldn't be added/],
])("explains a camera that is %s", async (camera, expected) => {
  await renderRecording({ failures: { camera } });

  await pressButton("Take photo");

  expect(screen.getByText(expected)).toBeVisible();
});
