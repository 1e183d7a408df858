import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findInitialChargeIndex } from "../../../analytics";
import { MeasurePhotoButton, SectionHeader } from "../../../components";
import { useAppNavigation, useWriteOperation } from "../../../hooks";
import { listMarkedCharges, listTestPhotos } from "../../../services/reports";
import { updateTestPhotos } from "../../../services/storage";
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

  const findMeasuredCharge = (photoName: string): ChargeResult | undefined =>
    charges.find(({ photoAlignment }) => photoAlignment?.photoName === photoName);

  const addPhotos = (addedNames: string[]): boolean => {
    const owner = {
      testId,
      index: TEST_PROCEDURES[test.type].hasSharedTarget ? undefined : chargeIndex,
    };
    return runWrite((database) =>
      updateTestPhotos(database, owner, (names) => [...names, ...addedNames]),
    );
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
          isMeasured: findMeasuredCharge(photo.photoName) !== undefined,
        }))}
        markedGroups={listMarkedCharges(test, charges)}
        onAdd={addPhotos}
        onSelect={openPhoto}
      />
      <ImportChronographButton testId={testId} />
    </>
  );
};
