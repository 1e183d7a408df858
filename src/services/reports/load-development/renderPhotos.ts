import { range } from "d3-array";

import { i18n } from "../../../i18n";
import { type Database, getPhotoUri } from "../../storage";
import { html, type HtmlFragment } from "../html";
import { renderMarkedPhoto } from "../renderMarkedPhoto";
import type { CaptionedPhoto } from "./listTestPhotos";

/** The iOS print view cannot load local files, so every photo is held in memory as base64. */
const MAXIMUM_PHOTO_COUNT = 40;
/** Android encodes the HTML as base64 again, and its WebView drops a URL above 20 MiB. */
const MAXIMUM_TOTAL_BYTE_COUNT = 10e6;
const PHOTOS_PER_ROW = 2;

/** Takes each photo, in order, that still fits both limits. */
const selectPhotos = (database: Database, photos: readonly CaptionedPhoto[]): CaptionedPhoto[] => {
  const { fileSystem } = database.services;
  const selectedPhotos: CaptionedPhoto[] = [];
  let totalByteCount = 0;

  for (const photo of photos) {
    const byteCount = fileSystem.getByteCount(getPhotoUri(database, photo.photoName)) ?? 0;
    if (totalByteCount + byteCount > MAXIMUM_TOTAL_BYTE_COUNT) continue;
    totalByteCount += byteCount;
    selectedPhotos.push(photo);
  }
  return selectedPhotos.slice(0, MAXIMUM_PHOTO_COUNT);
};

/** Numbers the photos as the photo viewer does. */
const renderOmissionNote = (
  photos: readonly CaptionedPhoto[],
  selectedPhotos: readonly CaptionedPhoto[],
): HtmlFragment[] => {
  const labels = photos.flatMap((photo, index) =>
    selectedPhotos.includes(photo) ? [] : `${index + 1} (${photo.caption})`,
  );
  if (labels.length === 0) return [];

  const note = i18n.t("loadDevelopment.report.omittedPhotos", {
    count: labels.length,
    list: labels.join(", "),
  });
  return [html`<section><p>${note}</p></section>`];
};

const renderImage = (source: string, groups: CaptionedPhoto["groups"]): HtmlFragment =>
  groups.length > 0 ? renderMarkedPhoto(source, groups) : html`<img alt="" src="${source}" />`;

const renderPhoto = async (
  database: Database,
  { photoName, caption, groups }: CaptionedPhoto,
): Promise<HtmlFragment> => {
  const { fileSystem } = database.services;
  const uri = getPhotoUri(database, photoName);
  const mimeType = photoName.endsWith(".png") ? "image/png" : "image/jpeg";
  const content =
    fileSystem.getByteCount(uri) === undefined
      ? html`<p>${i18n.t("loadDevelopment.report.missingPhoto")}</p>`
      : renderImage(`data:${mimeType};base64,${await fileSystem.readBase64(uri)}`, groups);

  return html`<figure class="photo">
    ${content}
    <figcaption>${caption}</figcaption>
  </figure>`;
};

/** One section per row, with the heading in the first, so that a page can break between rows. */
export const renderPhotos = async (
  database: Database,
  photos: readonly CaptionedPhoto[],
): Promise<HtmlFragment[]> => {
  const selectedPhotos = selectPhotos(database, photos);
  const figures = await Promise.all(selectedPhotos.map((photo) => renderPhoto(database, photo)));
  const heading = html`<h2>${i18n.t("common.photos.title")}</h2>`;
  const rows = range(0, figures.length, PHOTOS_PER_ROW).map(
    (index) =>
      html`<section>
        ${index === 0 && heading}${figures.slice(index, index + PHOTOS_PER_ROW)}
      </section>`,
  );

  return [...rows, ...renderOmissionNote(photos, selectedPhotos)];
};
