import { dump, GPSIFD, ImageIFD, insert, load } from "piexifjs";

import { createTestDatabase } from "../../../test/factories/database";
import { getPhotoUri, storePhoto } from "./recordFiles";

/** One grey pixel, without Exif data. */
const PLAIN_JPEG = atob(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z",
);
const QUARTER_TURN_ORIENTATION = 6;
const LOCATED_JPEG = insert(
  dump({
    "0th": { [ImageIFD.Orientation]: QUARTER_TURN_ORIENTATION },
    GPS: { [GPSIFD.GPSLatitude]: [51, 18, 38].map((value) => [value, 1]) },
  }),
  PLAIN_JPEG,
);

const storeJpeg = async (jpeg) => {
  const database = createTestDatabase();
  const { fileSystem } = database.services;
  const temporaryUri = fileSystem.getCacheUri("photo.jpg");
  fileSystem.writeBase64(temporaryUri, btoa(jpeg));
  const photoName = await storePhoto(database, temporaryUri);
  return atob(await fileSystem.readBase64(getPhotoUri(database, photoName)));
};

it("stores a photo without its GPS tags", async () => {
  expect(load(await storeJpeg(LOCATED_JPEG)).GPS).toEqual({});
});

it("keeps the orientation of a photo with GPS tags", async () => {
  expect(load(await storeJpeg(LOCATED_JPEG))["0th"]).toEqual({
    [ImageIFD.Orientation]: QUARTER_TURN_ORIENTATION,
  });
});

it("stores a photo without GPS tags unchanged", async () => {
  expect(await storeJpeg(PLAIN_JPEG)).toBe(PLAIN_JPEG);
});
