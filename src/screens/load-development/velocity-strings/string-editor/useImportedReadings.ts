import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { ImportedReadings } from "../../../../types/routes/velocityStrings";
import { getDeviceUtcOffsetMinutes, type VelocityStringForm } from "../../../../validation";

/** Fills an empty form with the readings and the date of an import. A recovered one keeps its edits. */
export const useImportedReadings = (
  { getValues, setValue }: Pick<UseFormReturn<VelocityStringForm>, "getValues" | "setValue">,
  imported: ImportedReadings | undefined,
): void => {
  useEffect(() => {
    if (!imported || getValues("entry.readings").length > 0) return;

    const { unit, texts, date } = imported;
    const readings = texts.map((text) => ({ text, isExcluded: false }));
    setValue(
      "entry",
      { unit, readings, pendingText: "" },
      { shouldDirty: true, shouldValidate: true },
    );
    if (!date) return;
    setValue("date", date);
    setValue("utcOffsetMinutes", getDeviceUtcOffsetMinutes(date));
  }, [imported, getValues, setValue]);
};
