import { z } from "zod";

import { DEGREES_PER_CLOCK_HOUR, type Quantity } from "../../units";
import { createOptionalQuantityField } from "../fields";
import { DIRECTION_RULE } from "../solver";

/** "3 o'clock" or "1:30". A bare number is in degrees. */
const CLOCK_PATTERN = /^(1[0-2]|0?[1-9])(?::([0-5]\d)|\s*o['’ ]?clock)$/i;

const convertClockToDegrees = (direction: Quantity<"°">): Quantity<"°"> => {
  const match = CLOCK_PATTERN.exec(direction.text.trim());
  if (!match) return direction;

  const clockMinutes = (Number(match[1]) % 12) * 60 + Number(match[2] ?? 0);
  return { text: String((clockMinutes * DEGREES_PER_CLOCK_HOUR) / 60), unit: "°" };
};

export const windDirectionField = z
  .custom<Quantity<"°">>()
  .transform(convertClockToDegrees)
  .pipe(createOptionalQuantityField(DIRECTION_RULE));
