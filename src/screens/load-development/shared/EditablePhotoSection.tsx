import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStrip, SectionHeader } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { listMarkedCharges } from "../../../services/reports";
import { addTestPhotos, removeTestPhoto } from "../../../services/storage";
import { type ChargeResult, formatChargeName, type LoadTest } from "../../../validation";

type Props = { test: LoadTest; charges: readonly ChargeResult[]; charge?: ChargeResult };

/** The photos of `charge` or, without one, of the whole target. */
export const EditablePhotoSection = ({ test, charges, charge }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const owner = { testId: test.id, index: charge?.index };

  return (
    <>
      <SectionHeader
        title={t("common.photos.title")}
        detail={charge ? formatChargeName(charge) : t("loadDevelopment.wholeTarget")}
      />
      <PhotoStrip
        photoNames={(charge ?? test).photoNames}
        markedGroups={listMarkedCharges(test, charges)}
        photoOwner={owner}
        onAdd={(names) => runWrite((database) => addTestPhotos(database, owner, names))}
        onRemove={(name) => runWrite((database) => removeTestPhoto(database, owner, name))}
      />
    </>
  );
};
