import { selectGroupsOnPhoto } from "../../../analytics";
import { i18n } from "../../../i18n";
import type { MarkedGroup } from "../../../types";
import { type ChargeResult, formatChargeName, type LoadTest } from "../../../validation";
import { listMarkedCharges } from "./chargeMarkers";

export type CaptionedPhoto = { photoName: string; caption: string; groups: MarkedGroup[] };

/** The photos of the whole target, then those of each charge. */
export const listTestPhotos = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): CaptionedPhoto[] => {
  const markedCharges = listMarkedCharges(test, charges);
  const createPhoto = (photoName: string, caption: string): CaptionedPhoto => ({
    photoName,
    caption,
    groups: selectGroupsOnPhoto(markedCharges, photoName),
  });

  return [
    ...test.photoNames.map((name) => createPhoto(name, i18n.t("loadDevelopment.wholeTarget"))),
    ...charges.flatMap((charge) =>
      charge.photoNames.map((name) => createPhoto(name, formatChargeName(charge))),
    ),
  ];
};
