import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStrip, SectionHeader } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { type PhotoOwner, updateTestPhotos } from "../../../services/storage";

type Props = PhotoOwner & { photoNames: readonly string[]; detail: string };

export const EditablePhotoSection = ({ photoNames, detail, ...owner }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const updatePhotos = (updateNames: (names: string[]) => string[]): boolean =>
    runWrite((database) => updateTestPhotos(database, owner, updateNames));

  return (
    <>
      <SectionHeader title={t("common.photos.title")} detail={detail} />
      <PhotoStrip
        photoNames={photoNames}
        onAdd={(addedNames) => updatePhotos((names) => [...names, ...addedNames])}
        onRemove={(removedName) =>
          updatePhotos((names) => names.filter((name) => name !== removedName))
        }
      />
    </>
  );
};
