import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TableRange } from "../../validation";
import { NumberField, type NumberFieldProps } from "../fields/NumberField";

const FIELD_NAMES = ["step", "maximum"] as const;

type Props = Record<keyof TableRange, Omit<NumberFieldProps, "label">>;

/**
 * The fields of `useTableRangeFields`. Unlike a `FieldRow` they never wrap: four digits fit at any
 * text size, and the table needs the height.
 */
export const TableRangeFields = (props: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2">
      {FIELD_NAMES.map((name) => (
        <View key={name} className="flex-1">
          <NumberField label={t(`solver.table.${name}`)} {...props[name]} />
        </View>
      ))}
    </View>
  );
};
