import { getLocalDateTime, MEAN_VELOCITY_FRACTION_DIGITS } from "../../analytics";
import { formatDay, formatQuantity, formatVelocityFigure, joinSummary } from "../../units";
import type { VelocityUnit } from "../../units/unitSystem";
import type { VelocityString } from "../../validation";

export const formatStringDay = (velocityString: VelocityString): string =>
  formatDay(getLocalDateTime(velocityString));

/** "8 Jan 2027 · 41 °F" */
export const formatStringConditions = (velocityString: VelocityString): string =>
  joinSummary([
    formatStringDay(velocityString),
    velocityString.temperature && formatQuantity(velocityString.temperature),
  ]);

export const formatStringVelocity = (velocityMps: number, unit: VelocityUnit): string =>
  formatVelocityFigure(velocityMps, unit, MEAN_VELOCITY_FRACTION_DIGITS[unit]);
