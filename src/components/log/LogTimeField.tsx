import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { applyPickedDate, convertToLocalDateTime } from "../../analytics";
import { getDeviceUtcOffsetMinutes } from "../../validation";
import { DateTimeField } from "../fields/DateTimeField";
import { Notice } from "../notice/Notice";

type TimeForm = { date: string; time: string; utcOffsetMinutes?: number };

type Props = { name: "date" | "time" };

/** The timestamp `name` and the `utcOffsetMinutes` of the form in the enclosing `FormProvider`. */
export const LogTimeField = ({ name }: Props): ReactElement => {
  const { t } = useTranslation();
  const { value: timestamp, onChange: setTimestamp } = useController<TimeForm, Props["name"]>({
    name,
  }).field;
  const { value: utcOffsetMinutes, onChange: setUtcOffsetMinutes } = useController<
    TimeForm,
    "utcOffsetMinutes"
  >({ name: "utcOffsetMinutes" }).field;
  const [isDayInferred, setIsDayInferred] = useState(false);
  const isOtherZone =
    utcOffsetMinutes !== undefined && utcOffsetMinutes !== getDeviceUtcOffsetMinutes(timestamp);

  const changeTime = (pickedTimestamp: string): void => {
    const current = { timestamp, utcOffsetMinutes, isDayInferred };
    const result = applyPickedDate(current, new Date(pickedTimestamp), new Date());
    setTimestamp(result.timestamp);
    setUtcOffsetMinutes(result.utcOffsetMinutes);
    setIsDayInferred(result.isDayInferred);
  };

  return (
    <>
      <DateTimeField
        value={convertToLocalDateTime(timestamp, utcOffsetMinutes)}
        onChange={changeTime}
      />
      {isDayInferred && <Notice message={t("log.time.previousDay")} />}
      {isOtherZone && <Notice message={t("log.time.otherZone")} />}
    </>
  );
};
