import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldWithAction, FormQuantityField } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { DISTANCE_RULE, MAXIMUM_SESSION_DISTANCE_COUNT } from "../../../validation";
import type { SessionSectionProps } from "./sessionSectionProps";

/** The last field adds another, and is left out of the session while it is blank. */
export const DistanceFields = ({ form }: SessionSectionProps): ReactElement => {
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
      {fields.map((field, index) => {
        const number = index + 1;
        const label = t("log.sessionEditor.distance", { number });
        const canAdd = number === fields.length && number < MAXIMUM_SESSION_DISTANCE_COUNT;
        return (
          <FieldWithAction
            key={field.id}
            action={
              canAdd
                ? {
                    icon: Plus,
                    accessibilityLabel: t("log.sessionEditor.addDistance"),
                    onPress: addDistance,
                  }
                : {
                    icon: X,
                    tone: "danger",
                    accessibilityLabel: t("log.sessionEditor.removeDistance", { number }),
                    onPress: () => remove(index),
                  }
            }
          >
            <FormQuantityField
              control={control}
              name={`distances.${index}.distance`}
              label={fields.length === 1 ? t("log.fields.distance") : label}
              accessibilityLabel={label}
              placeholder={t("common.optional")}
              rule={DISTANCE_RULE}
            />
          </FieldWithAction>
        );
      })}
    </>
  );
};
