import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { applySessionMeasurement } from "../../../analytics";
import { Button, SectionHeader } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { createSessionGroupForm, MAXIMUM_SESSION_GROUP_COUNT } from "../../../validation";
import { GroupRow } from "./GroupRow";
import type { SessionSectionProps } from "./sessionSectionProps";
import { useAddFormPhotos } from "../useAddFormPhotos";
import { useReturnedMeasurements } from "./useReturnedMeasurements";

export const GroupsSection = ({ form }: SessionSectionProps): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const { fields, append, remove, update } = useFieldArray({
    control: form.control,
    name: "groups",
  });
  const addPhotos = useAddFormPhotos(form);
  useReturnedMeasurements((index, measurement) =>
    update(index, applySessionMeasurement(form.getValues(`groups.${index}`), measurement)),
  );

  const addGroup = (): void =>
    append(createSessionGroupForm(form.getValues(), units), {
      focusName: `groups.${fields.length}.size`,
    });

  return (
    <>
      <SectionHeader title={t("log.fields.groups")} detail={t("common.optional")} />
      {fields.map((field, index) => (
        <GroupRow
          key={field.id}
          form={form}
          index={index}
          onRemove={remove}
          onAddPhotos={addPhotos}
        />
      ))}
      {fields.length < MAXIMUM_SESSION_GROUP_COUNT && (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("log.sessionEditor.addGroup")}
          onPress={addGroup}
        />
      )}
    </>
  );
};
