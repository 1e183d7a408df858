import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, FieldRow, FormQuantityField, FormTextField } from "../../../../components";
import {
  BEARING_RULE,
  CROSSING_SPEED_RULE,
  SHOT_ANGLE_RULE,
  type StageForm,
  type StageTargetForm,
} from "../../../../validation";

const QUANTITY_FIELDS = [
  { name: "shotAngle", rule: SHOT_ANGLE_RULE },
  { name: "bearing", rule: BEARING_RULE },
  { name: "crossingSpeed", rule: CROSSING_SPEED_RULE },
] as const;

type Props = { index: number; onRemove?: () => void };

/** The optional fields of the target at `index`. The first target has no bearing. */
export const TargetDetailFields = ({ index, onRemove }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<StageForm>();
  const number = index + 1;
  const quantityFields = QUANTITY_FIELDS.filter(({ name }) => index > 0 || name !== "bearing");

  const getLabels = (
    name: keyof StageTargetForm,
  ): { label: string; accessibilityLabel: string } => {
    const label = t(`solver.stages.editor.fields.${name}`);
    return {
      label,
      accessibilityLabel: t("solver.stages.editor.fieldLabel", { field: label, number }),
    };
  };

  return (
    <View className="my-1 ml-1 gap-3 border-l-2 border-border pl-[22px]">
      <FormTextField
        control={control}
        name={`targets.${index}.name`}
        {...getLabels("name")}
        placeholder={t("common.optional")}
      />
      <FieldRow>
        {quantityFields.map(({ name, rule }) => (
          <FormQuantityField
            key={name}
            control={control}
            name={`targets.${index}.${name}`}
            {...getLabels(name)}
            placeholder="0"
            hint={t(`solver.stages.editor.hints.${name}`)}
            rule={rule}
          />
        ))}
      </FieldRow>
      {onRemove && (
        <Button
          variant="destructive"
          icon={X}
          label={t("solver.stages.editor.removeTarget", { number })}
          onPress={onRemove}
        />
      )}
    </View>
  );
};
