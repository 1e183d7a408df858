import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Controller, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, TextField } from "../../../components";
import { VARIANT_COUNT_RULE } from "../../../validation";
import type { PlanControlProps } from "./planControlProps";

export const NamedVariantFields = ({ control }: PlanControlProps): ReactElement => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "namedVariants" });

  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const label = t("loadDevelopment.chargeNumber", { number, context: "variant" });
        return (
          <View key={id} className="flex-row items-start gap-2">
            <View className="flex-1">
              <Controller
                control={control}
                name={`namedVariants.${index}`}
                render={({ field, fieldState }) => (
                  <TextField
                    {...field}
                    label={label}
                    isLabelHidden
                    placeholder={label}
                    autoCorrect={false}
                    value={field.value.text}
                    error={fieldState.error?.message}
                    onChange={(text) => field.onChange({ text })}
                  />
                )}
              />
            </View>
            {fields.length > VARIANT_COUNT_RULE.minimum && (
              <IconButton
                icon={X}
                accessibilityLabel={t("comparison.planner.removeVariant", { number })}
                onPress={() => remove(index)}
              />
            )}
          </View>
        );
      })}
      {fields.length < VARIANT_COUNT_RULE.maximum && (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("comparison.planner.addVariant")}
          onPress={() => append({ text: "" })}
        />
      )}
    </>
  );
};
