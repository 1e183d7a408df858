import { sort } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader, TableHeader, TableRow } from "../../../components";
import type { ConverterId } from "../../../types";
import { convertQuantity, type Quantity } from "../../../units";
import { type ConverterUnit, getConverterRule } from "../../../validation";
import { COMMON_VALUES } from "./converterContent";
import { formatConversion } from "./formatConversion";

const SIGNIFICANT_DIGIT_COUNT = 4;

type Props = { converterId: ConverterId; onSelect: (value: Quantity<ConverterUnit>) => void };

export const CommonValuesTable = ({ converterId, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const { units } = getConverterRule(converterId);
  const columns = units.map((unit) => ({ title: "", unit }));
  const values = sort(COMMON_VALUES[converterId], (value) => convertQuantity(value, units[0]));

  return (
    <>
      <SectionHeader
        title={t("tools.converters.commonValues")}
        detail={t("tools.converters.commonValuesHint")}
      />
      <View>
        <TableHeader columns={columns} />
        {values.map((value, index) => (
          <TableRow
            key={index}
            columns={columns}
            cells={units.map((unit) =>
              unit === value.unit
                ? value.text
                : formatConversion(value, unit, SIGNIFICANT_DIGIT_COUNT),
            )}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </>
  );
};
