import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, FormNumberField, FormQuantityField, FormSidedField } from "../../../components";
import {
  GROUP_OFFSET_RULE,
  TYPED_GROUP_SIZE_RULE,
  TYPED_SHOT_COUNT_RULE,
} from "../../../validation";
import type { GroupEntryProps } from "./sightInProps";

export const TypedEntry = ({ form: { control } }: GroupEntryProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      {(["vertical", "horizontal"] as const).map((axis) => (
        <FormSidedField
          key={axis}
          control={control}
          name={`group.typed.${axis}`}
          axis={axis}
          rule={GROUP_OFFSET_RULE}
        />
      ))}
      <FieldRow>
        <FormQuantityField
          control={control}
          name="group.typed.size"
          label={t("solver.sightIn.typed.size")}
          placeholder={t("solver.sightIn.typed.optional")}
          rule={TYPED_GROUP_SIZE_RULE}
        />
        <FormNumberField
          control={control}
          name="group.typed.shotCount"
          label={t("solver.sightIn.typed.shotCount")}
          placeholder={t("solver.sightIn.typed.optional")}
          rule={TYPED_SHOT_COUNT_RULE}
        />
      </FieldRow>
    </>
  );
};
