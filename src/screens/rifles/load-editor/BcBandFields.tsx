import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  FieldRow,
  FormNumberField,
  FormQuantityField,
  IconButton,
  SectionHeader,
  Text,
} from "../../../components";
import {
  BAND_THRESHOLD_RULE,
  BC_RULE,
  createBcBandForm,
  MAXIMUM_BAND_COUNT,
  parseQuantityField,
} from "../../../validation";
import { describeBandSpans } from "../describeBandSpans";
import type { LoadSectionProps } from "./loadSectionProps";

export const BcBandFields = ({ form }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "bcBands" });
  const spans = describeBandSpans(
    useWatch({ control, name: "bcBands" }).map(({ threshold }) => ({
      threshold: parseQuantityField(threshold, BAND_THRESHOLD_RULE).value,
    })),
  );

  return (
    <>
      <SectionHeader
        title={t("rifles.loadEditor.bands")}
        detail={t("rifles.loadEditor.bandsDetail")}
      />
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row gap-2">
          <View className="flex-1 gap-1">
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
            <Text variant="caption" tone="muted">
              {spans[index]}
            </Text>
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
      {fields.length < MAXIMUM_BAND_COUNT && (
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
