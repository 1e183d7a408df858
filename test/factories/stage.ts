const FIELD_UNITS = { distance: "m", shotAngle: "°", bearing: "°", crossingSpeed: "m/s" };

/** A stage target from numbers in metric units. */
export const createTarget = (distance, { name, ...details } = {}) => ({
  name,
  ...Object.fromEntries(
    Object.entries({ distance, ...details }).map(([field, value]) => [
      field,
      { text: String(value), unit: FIELD_UNITS[field] },
    ]),
  ),
});
