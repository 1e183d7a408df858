import { z } from "zod";

import { i18n } from "../../../i18n";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  changeQuantityUnit,
  createFieldSchema,
  createOptionalQuantityField,
  type FieldResult,
  idSchema,
  notesField,
  parseQuantityField,
  timestampSchema,
} from "../../fields";
import { getDeviceUtcOffsetMinutes, utcOffsetMinutesSchema } from "../../log/utcOffset";
import { VELOCITY_RULE } from "../../rifles";
import { TEMPERATURE_RULE } from "../../solver";
import { commitPendingText, type ReadingEntry } from "./readingEntry";
import {
  hasEnoughCountedReadings,
  type StringReading,
  type VelocityString,
} from "./velocityString";

/** A reading that was typed but not yet added is saved too. */
const parseEntry = (entry: ReadingEntry): FieldResult<StringReading[]> => {
  const committed = commitPendingText(entry);
  if (committed.error !== undefined) return { error: committed.error };

  const readings: StringReading[] = [];
  for (const [index, { text, isExcluded }] of committed.value.readings.entries()) {
    const { value: velocity, error } = parseQuantityField(
      { text, unit: entry.unit },
      VELOCITY_RULE,
    );
    if (error !== undefined) {
      return { error: i18n.t("velocityStrings.errors.shot", { number: index + 1, error }) };
    }
    readings.push({ velocity, isExcluded });
  }
  return hasEnoughCountedReadings(readings)
    ? { value: readings }
    : { error: i18n.t("velocityStrings.errors.tooFew") };
};

export const velocityStringFormSchema = z
  .object({
    loadId: idSchema,
    date: timestampSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    temperature: createOptionalQuantityField(TEMPERATURE_RULE),
    note: notesField,
    entry: createFieldSchema(parseEntry),
  })
  .transform(({ entry, ...values }) => ({ ...values, readings: entry }));

export type VelocityStringForm = z.input<typeof velocityStringFormSchema>;

/** `values` is a stored string, or only the load of a new one. */
export const createVelocityStringForm = (
  values: Pick<VelocityString, "loadId"> & Partial<VelocityString>,
  units: DisplayUnits,
): VelocityStringForm => {
  const { loadId, date = new Date().toISOString(), note = "", readings = [] } = values;
  const unit = readings.at(0)?.velocity.unit ?? units.velocity;
  return {
    loadId,
    date,
    utcOffsetMinutes: values.utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(date),
    temperature: values.temperature ?? { text: "", unit: units.temperature },
    note,
    entry: {
      unit,
      readings: readings.map(({ velocity, isExcluded }) => ({
        text: changeQuantityUnit(velocity, VELOCITY_RULE, unit).text,
        isExcluded,
      })),
      pendingText: "",
    },
  };
};
