import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoAlignment } from "../../types";
import { KNOWN_LENGTH_RULE, parseQuantityField } from "../../validation";
import { QuantityField } from "../fields/QuantityField";
import { Text } from "../text/Text";

type KnownLength = PhotoAlignment["knownLength"];
type Props = { value: KnownLength; isValidated: boolean; onChange: (value: KnownLength) => void };

/** The label is beside the field, so that the row is as high as `GroupSwitcher`. */
export const KnownLengthField = ({ value, isValidated, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t("photoMeasurement.knownLength");

  return (
    <View className="flex-row gap-3">
      <View className="h-12 justify-center" aria-hidden>
        <Text variant="label" tone="muted">
          {label}
        </Text>
      </View>
      <View className="flex-1">
        <QuantityField
          label={label}
          isLabelHidden
          rule={KNOWN_LENGTH_RULE}
          value={value}
          error={isValidated ? parseQuantityField(value, KNOWN_LENGTH_RULE).error : undefined}
          onChange={onChange}
        />
      </View>
    </View>
  );
};
