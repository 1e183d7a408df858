import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listRifleLoads, sortByName } from "../../../analytics";
import { FormSelectField } from "../../../components";
import { useRecords } from "../../../hooks";
import { joinSummary } from "../../../units";
import type { PlanControlProps } from "./planControlProps";

export const LoadField = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  const loads = useRecords("loads");
  const options = sortByName(useRecords("rifles").values()).flatMap((rifle) =>
    listRifleLoads(loads.values(), rifle.id).map((load) => ({
      value: load.id,
      label: joinSummary([rifle.name, load.name]),
    })),
  );

  return (
    <FormSelectField
      control={control}
      name="loadId"
      label={t("loadDevelopment.fields.load")}
      options={options}
    />
  );
};
