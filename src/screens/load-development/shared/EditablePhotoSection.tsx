import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStrip, SectionHeader } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { listMarkedCharges } from "../../../services/reports";
import { type PhotoOwner, updateTestPhotos } from "../../../services/storage";
import { useLoadTestRecords } from "./useLoadTestRecords";

type Props = PhotoOwner & { photoNames: readonly string[]; detail: string };

export const EditablePhotoSection = ({ photoNames, detail, ...owner }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const records = useLoadTestRecords(owner.testId);
  const updatePhotos = (updateNames: (names: string[]) => string[]): boolean =>
    runWrite((database) => updateTestPhotos(database, owner, updateNames));

  return (
    <>
      <SectionHeader title={t("common.photos.title")} detail={detail} />
      <PhotoStrip
        photoNames={photoNames}
        markedGroups={records ? listMarkedCharges(records.test, records.charges) : []}
        onAdd={(addedNames) => updatePhotos((names) => [...names, ...addedNames])}
        onRemove={(removedName) =>
          updatePhotos((names) => names.filter((name) => name !== removedName))
        }
      />
    </>
  );
};
