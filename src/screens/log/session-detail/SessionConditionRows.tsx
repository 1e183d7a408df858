import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KeyValueRow, SectionHeader } from "../../../components";
import type { SessionConditions } from "../../../validation";
import { listConditionTexts } from "../listConditionTexts";

type Props = { conditions: SessionConditions };

/** The conditions that were entered. Without any, the section is left out. */
export const SessionConditionRows = ({ conditions }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const rows = listConditionTexts(conditions).map(({ labelKey, text }) => (
    <KeyValueRow key={labelKey} label={t(labelKey)} value={text} />
  ));
  if (rows.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t("log.fields.conditions")} />
      {rows}
    </View>
  );
};
