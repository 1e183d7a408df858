import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findInitialChargeIndex } from "../../../analytics";
import { MeasurePhotoButton, SectionHeader } from "../../../components";
import { useAppNavigation, useWriteOperation } from "../../../hooks";
import { listMarkedCharges, listTestPhotos } from "../../../services/reports";
import { addTestPhotos } from "../../../services/storage";
import { type ChargeResult, type LoadTest, TEST_PROCEDURES } from "../../../validation";
import { ImportChronographButton } from "../chronograph-import/ImportChronographButton";

type Props = {
  test: LoadTest;
  charges: readonly ChargeResult[];
  /** The charge that is being edited. A new photo belongs to it, unless the target is shared. */
  chargeIndex?: number;
};

/** The two alternatives to entering shots by hand. */
export const MeasureOrImportSection = ({ test, charges, chargeIndex }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const testId = test.id;
  const owner = {
    testId,
    index: TEST_PROCEDURES[test.type].hasSharedTarget ? undefined : chargeIndex,
  };

  const openPhoto = (photoName: string): void => {
    const initialChargeIndex = findInitialChargeIndex(test, charges, photoName, chargeIndex);
    navigation.navigate("MeasureCharges", { testId, photoName, initialChargeIndex });
  };

  return (
    <>
      <SectionHeader title={t("photoMeasurement.section")} detail={t("common.optional")} />

      <MeasurePhotoButton
        photos={listTestPhotos(test, charges).map((photo) => ({
          ...photo,
          isMeasured: photo.groups.length > 0,
        }))}
        markedGroups={listMarkedCharges(test, charges)}
        photoOwner={owner}
        onAdd={(names) => runWrite((database) => addTestPhotos(database, owner, names))}
        onSelect={openPhoto}
      />
      <ImportChronographButton testId={testId} />
    </>
  );
};
