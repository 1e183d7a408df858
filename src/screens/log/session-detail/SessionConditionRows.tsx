import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KeyValueRow, SectionHeader } from "../../../components";
import { formatClockDirection, formatQuantity } from "../../../units";
import { SESSION_CONDITION_FIELDS, type SessionConditions } from "../../../validation";

type Props = { conditions: SessionConditions };

/** The conditions that were entered. Without any, the section is left out. */
export const SessionConditionRows = ({ conditions }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const rows = SESSION_CONDITION_FIELDS.flatMap(({ name, labelKey }) => {
    const quantity = conditions[name];
    if (!quantity) return [];
    const value =
      name === "windDirection"
        ? formatClockDirection(Number(quantity.text))
        : formatQuantity(quantity);
    return [<KeyValueRow key={name} label={t(labelKey)} value={value} />];
  });
  if (rows.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("log.fields.conditions")} />
      {rows}
    </View>
  );
};
