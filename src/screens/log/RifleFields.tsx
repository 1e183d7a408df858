import { type ReactElement, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listRifleLoads } from "../../analytics";
import { FormSelectField, SelectField } from "../../components";
import { listNameOptions, useNameOptions, useRecords } from "../../hooks";
import type { SessionForm } from "../../validation";

/** The `rifleId` and `loadId` of the enclosing `FormProvider`. */
export const RifleFields = (): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setValue } =
    useFormContext<Pick<SessionForm, "rifleId" | "loadId">>();
  const loads = useRecords("loads");
  const rifleOptions = useNameOptions("rifles", t("log.noRifle"));
  const { value: rifleId, onChange: setRifleId } = useController({
    control,
    name: "rifleId",
  }).field;
  const [loadIdsByRifleId, setLoadIdsByRifleId] = useState<ReadonlyMap<string, string>>(new Map());

  /** Selects the load too: the one that this form had for the rifle, or its only one. */
  const changeRifle = (newRifleId: string): void => {
    if (newRifleId === rifleId) return;
    const rifleLoads = listRifleLoads(loads.values(), newRifleId);
    const onlyLoadId = rifleLoads.length === 1 ? rifleLoads[0].id : "";
    setLoadIdsByRifleId(new Map(loadIdsByRifleId).set(rifleId, getValues("loadId")));
    setValue("loadId", loadIdsByRifleId.get(newRifleId) ?? onlyLoadId);
    setRifleId(newRifleId);
  };

  return (
    <>
      <SelectField
        label={t("log.fields.rifle")}
        options={rifleOptions}
        value={rifleId}
        onChange={changeRifle}
      />
      {rifleId !== "" && (
        <FormSelectField
          control={control}
          name="loadId"
          label={t("log.fields.load")}
          options={listNameOptions(listRifleLoads(loads.values(), rifleId), t("log.noLoad"))}
        />
      )}
    </>
  );
};
