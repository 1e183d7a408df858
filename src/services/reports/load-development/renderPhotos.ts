import { range } from "d3-array";

import { i18n } from "../../../i18n";
import { type Database, getPhotoUri } from "../../storage";
import { html, type HtmlFragment } from "../html";
import type { CaptionedPhoto } from "./listTestPhotos";

/** The iOS print view cannot load local files, so every photo is held in memory as base64. */
const MAXIMUM_PHOTO_COUNT = 40;
const PHOTOS_PER_ROW = 2;

const renderPhoto = async (
  database: Database,
  { photoName, caption }: CaptionedPhoto,
): Promise<HtmlFragment> => {
  const { fileSystem } = database.services;
  const uri = getPhotoUri(database, photoName);
  const mimeType = photoName.endsWith(".png") ? "image/png" : "image/jpeg";
  const content =
    fileSystem.getByteCount(uri) === undefined
      ? html`<p>${i18n.t("loadDevelopment.report.missingPhoto")}</p>`
      : html`<img alt="" src="data:${mimeType};base64,${await fileSystem.readBase64(uri)}" />`;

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
  const figures = await Promise.all(
    photos.slice(0, MAXIMUM_PHOTO_COUNT).map((photo) => renderPhoto(database, photo)),
  );
  const limitNote =
    photos.length > figures.length &&
    i18n.t("loadDevelopment.report.photoLimit", { limit: figures.length, total: photos.length });
  const heading = html`<h2>${i18n.t("common.photos.title")} <small>${limitNote}</small></h2>`;

  return range(0, figures.length, PHOTOS_PER_ROW).map(
    (index) =>
      html`<section>
        ${index === 0 && heading}${figures.slice(index, index + PHOTOS_PER_ROW)}
      </section>`,
  );
};
