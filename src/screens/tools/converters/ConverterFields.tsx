import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, NumberField } from "../../../components";
import type { ConverterId } from "../../../types";
import type { Quantity } from "../../../units";
import {
  type ConverterUnit,
  getConverterRule,
  parseConverterField,
  parseQuantity,
} from "../../../validation";
import { formatConversion } from "./formatConversion";

type Props = {
  converterId: ConverterId;
  /** The content of the field that was edited last. The other fields derive from it. */
  source: Quantity<ConverterUnit>;
  onChange: (source: Quantity<ConverterUnit>) => void;
};

export const ConverterFields = ({ converterId, source, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const rule = getConverterRule(converterId);
  const { value, error } = parseConverterField(source, rule);

  const getFieldText = (unit: ConverterUnit): string => {
    if (unit === source.unit) return source.text;
    if (!value) return "";

    // A trailing zero keeps 3.048 m from meaning 3048 m once it is edited or copied.
    const text = formatConversion(value, unit);
    return parseQuantity({ text, unit }, rule).value === Number(text) ? text : `${text}0`;
  };

  return (
    <Card tone="accent" className="gap-3">
      <View className="gap-2">
        {rule.units.map((unit) => (
          <NumberField
            key={unit}
            label={t(`tools.converters.unitNames.${unit}`)}
            rule={rule}
            unit={unit}
            value={getFieldText(unit)}
            error={unit === source.unit ? error : undefined}
            onChange={(text) => onChange({ text, unit })}
          />
        ))}
      </View>
      <Notice message={t(`tools.converters.types.${converterId}.definition`)} />
    </Card>
  );
};
