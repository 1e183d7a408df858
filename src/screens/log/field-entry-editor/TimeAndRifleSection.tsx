import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { convertToLocalDateTime } from "../../../analytics";
import { CollapsibleSection, FormSelectField, LogTimeField } from "../../../components";
import { useNameOptions, useRecord } from "../../../hooks";
import { formatDayAndTime, joinSummary } from "../../../units";
import type { FieldEntryForm } from "../../../validation";

export const TimeAndRifleSection = (): ReactElement => {
  const { t } = useTranslation();
  const { control } = useFormContext<FieldEntryForm>();
  const [time, utcOffsetMinutes, rifleId] = useWatch({
    control,
    name: ["time", "utcOffsetMinutes", "rifleId"],
  });
  const rifle = useRecord("rifles", rifleId);
  const rifleOptions = useNameOptions("rifles", t("log.noRifle"));
  const timeText = formatDayAndTime(convertToLocalDateTime(time, utcOffsetMinutes));

  return (
    <CollapsibleSection
      title={t("log.fieldEntryEditor.timeAndRifle")}
      summary={joinSummary([timeText, rifle?.name])}
    >
      <LogTimeField name="time" />
      <FormSelectField
        control={control}
        name="rifleId"
        label={t("log.fields.rifle")}
        options={rifleOptions}
      />
    </CollapsibleSection>
  );
};
