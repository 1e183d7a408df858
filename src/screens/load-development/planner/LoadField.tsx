import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormSelectField } from "../../../components";
import { useLoadOptions } from "../../../hooks";
import type { PlanControlProps } from "./planControlProps";

export const LoadField = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  const options = useLoadOptions();

  return (
    <FormSelectField
      control={control}
      name="loadId"
      label={t("loadDevelopment.fields.load")}
      options={options}
    />
  );
};
