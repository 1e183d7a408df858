import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import type { ChargeResult, LoadTest } from "../../../validation";

export type CaptionedPhoto = { photoName: string; caption: string };

/** The photos of the whole target, then those of each charge. */
export const listTestPhotos = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): CaptionedPhoto[] => [
  ...test.photoNames.map((photoName) => ({
    photoName,
    caption: i18n.t("loadDevelopment.wholeTarget"),
  })),
  ...charges.flatMap(({ photoNames, weight }) =>
    photoNames.map((photoName) => ({ photoName, caption: formatQuantity(weight) })),
  ),
];
