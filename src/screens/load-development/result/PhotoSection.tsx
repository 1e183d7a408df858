import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { Notice, PhotoStrip, SectionHeader } from "../../../components";
import { listTestPhotos } from "../../../services/reports";

export const PhotoSection = ({ test, charges }: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const photos = listTestPhotos(test, charges);

  return (
    <>
      <SectionHeader title={t("common.photos.title")} />
      {photos.length > 0 ? (
        <PhotoStrip
          photoNames={photos.map(({ photoName }) => photoName)}
          captions={photos.map(({ caption }) => caption)}
          markedGroups={photos.flatMap(({ groups }) => groups)}
        />
      ) : (
        <Notice message={t("loadDevelopment.result.noPhotos")} />
      )}
    </>
  );
};
