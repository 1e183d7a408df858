import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormQuantityField } from "../../../../components";
import { DISTANCE_RULE, type FaceForm } from "../../../../validation";

export const OtherDistanceField = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<{ face: FaceForm }>();

  return (
    <FormQuantityField
      control={control}
      name="face.distance"
      rule={DISTANCE_RULE}
      label={t("log.scoreBook.face.otherDistance")}
      hint={t("log.scoreBook.face.otherDistanceHint")}
    />
  );
};
