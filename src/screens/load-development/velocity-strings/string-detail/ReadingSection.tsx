import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../../components";
import { useOverlays, useWriteOperation } from "../../../../hooks";
import { saveVelocityString } from "../../../../services/storage";
import { hasEnoughCountedReadings, type VelocityString } from "../../../../validation";
import { ReadingGrid } from "../ReadingGrid";

type Props = { velocityString: VelocityString };

export const ReadingSection = ({ velocityString }: Props): ReactElement => {
  const { t } = useTranslation();
  const { showErrorToast } = useOverlays();
  const runWrite = useWriteOperation();

  const toggleExclusion = (toggledIndex: number): void => {
    const readings = velocityString.readings.map((reading, index) =>
      index === toggledIndex ? { ...reading, isExcluded: !reading.isExcluded } : reading,
    );
    if (!hasEnoughCountedReadings(readings)) showErrorToast(t("velocityStrings.errors.tooFew"));
    else runWrite((database) => saveVelocityString(database, { ...velocityString, readings }));
  };

  return (
    <>
      <SectionHeader
        title={t("velocityStrings.readings.title")}
        detail={t("velocityStrings.readings.legend", {
          unit: velocityString.readings[0].velocity.unit,
        })}
      />
      <ReadingGrid
        readings={velocityString.readings}
        pressHint={t("velocityStrings.readings.toggleHint")}
        onPress={toggleExclusion}
      />
    </>
  );
};
