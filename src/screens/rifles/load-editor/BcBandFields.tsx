import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  FieldRow,
  FormNumberField,
  FormQuantityField,
  IconButton,
} from "../../../components";
import {
  BAND_THRESHOLD_RULE,
  BC_RULE,
  createBcBandForm,
  MAXIMUM_BAND_COUNT,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { canAddBand: boolean };

export const BcBandFields = ({ form, canAddBand }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "bcBands" });

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row gap-2">
          <View className="flex-1">
            <FieldRow>
              <FormNumberField
                control={control}
                name={`bcBands.${index}.bc`}
                label={t("rifles.loadEditor.bandBc", { number: index + 1 })}
                rule={BC_RULE}
              />
              <FormQuantityField
                control={control}
                name={`bcBands.${index}.threshold`}
                label={t("rifles.loadEditor.bandThreshold", { number: index + 1 })}
                placeholder="0"
                rule={BAND_THRESHOLD_RULE}
              />
            </FieldRow>
          </View>
          <IconButton
            className="mt-6"
            icon={X}
            tone="danger"
            accessibilityLabel={t("rifles.loadEditor.removeBand", { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {canAddBand && fields.length < MAXIMUM_BAND_COUNT && (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("rifles.loadEditor.addBand")}
          onPress={() => append(createBcBandForm(getValues("muzzleVelocity.unit")))}
        />
      )}
    </>
  );
};
