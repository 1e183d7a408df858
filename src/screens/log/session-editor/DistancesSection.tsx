import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldWithAction, Button, FormQuantityField, SectionHeader } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { DISTANCE_RULE, MAXIMUM_SESSION_DISTANCE_COUNT } from "../../../validation";
import type { SessionSectionProps } from "./sessionSectionProps";

export const DistancesSection = ({ form }: SessionSectionProps): ReactElement => {
  const { t } = useTranslation();
  const defaultUnit = useDisplayUnits().distance;
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "distances" });

  const addDistance = (): void => {
    const unit = getValues("distances").at(-1)?.distance.unit ?? defaultUnit;
    append({ distance: { text: "", unit } });
  };

  return (
    <>
      <SectionHeader title={t("log.fields.distances")} detail={t("common.optional")} />
      {fields.map((field, index) => (
        <FieldWithAction
          key={field.id}
          action={{
            icon: X,
            tone: "danger",
            accessibilityLabel: t("log.sessionEditor.removeDistance", { number: index + 1 }),
            onPress: () => remove(index),
          }}
        >
          <FormQuantityField
            control={control}
            name={`distances.${index}.distance`}
            label={t("log.sessionEditor.distance", { number: index + 1 })}
            rule={DISTANCE_RULE}
          />
        </FieldWithAction>
      ))}
      {fields.length < MAXIMUM_SESSION_DISTANCE_COUNT && (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("log.sessionEditor.addDistance")}
          onPress={addDistance}
        />
      )}
    </>
  );
};
