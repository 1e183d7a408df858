import { createTestDatabase } from "../../../../test/factories/database";
import { html } from "../html";
import { renderPhotos } from "./renderPhotos";

/** Chromium's limit for a data URL. */
const MAXIMUM_URL_LENGTH = 20 * 1024 * 1024;

const getBase64Length = (byteCount) => 4 * Math.ceil(byteCount / 3);

const renderPhotosOfSizes = async (byteCounts) => {
  const database = createTestDatabase();
  const { fileSystem } = database.services;
  fileSystem.getByteCount = (uri) => byteCounts[uri.match(/(\d+)\.jpg$/)[1]];
  fileSystem.readBase64 = async (uri) => "A".repeat(getBase64Length(fileSystem.getByteCount(uri)));
  const photos = byteCounts.map((_, index) => ({
    photoName: `${index}.jpg`,
    caption: `${40 + index} gr`,
    groups: [],
  }));
  return html`${await renderPhotos(database, photos)}`.markup;
};

it("keeps 20 MB of photos within the URL limit of Android's WebView", async () => {
  const markup = await renderPhotosOfSizes(Array(20).fill(1e6));

  expect(markup.match(/<img/g)).toHaveLength(10);
  expect(getBase64Length(markup.length)).toBeLessThan(MAXIMUM_URL_LENGTH);
});

it("names the photos that do not fit, and still takes a later one that does", async () => {
  const markup = await renderPhotosOfSizes([11e6, 3, 12e6, 3]);

  expect(markup.match(/<img/g)).toHaveLength(2);
  expect(markup).toContain("Photos 1 (40 gr), 3 (42 gr) were left out");
});
