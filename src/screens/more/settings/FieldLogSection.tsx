import { range } from "d3-array";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, SectionHeader, SelectField } from "../../../components";
import { useDisplayUnits, usePreference, useWriteOperation } from "../../../hooks";
import { CARCASS_WEIGHT_RULE, type UserPreferences } from "../../../validation";

const MONTH_OPTIONS = range(12).map((monthIndex) => ({
  value: String(monthIndex + 1),
  label: format(new Date(2000, monthIndex), "MMMM"),
}));

export const FieldLogSection = (): ReactElement => {
  const { t } = useTranslation();
  const startMonth = usePreference("seasonStartMonth");
  const weightUnit = useDisplayUnits().carcassWeight;
  const runWrite = useWriteOperation();

  const updatePreferences = (changes: Partial<UserPreferences>): boolean =>
    runWrite((database) => database.updatePreferences(changes));

  return (
    <>
      <SectionHeader title={t("log.sections.fieldLog")} />
      <FieldRow>
        <SelectField
          label={t("log.season.startMonth")}
          options={MONTH_OPTIONS}
          value={String(startMonth)}
          onChange={(month) => updatePreferences({ seasonStartMonth: Number(month) })}
        />
        <SelectField
          label={t("log.animal.carcassWeight")}
          options={CARCASS_WEIGHT_RULE.units.map((unit) => ({ value: unit, label: unit }))}
          value={weightUnit}
          onChange={(carcassWeightUnit) => updatePreferences({ carcassWeightUnit })}
        />
      </FieldRow>
    </>
  );
};
