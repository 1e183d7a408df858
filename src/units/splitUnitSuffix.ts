import { removeInvisibleCharacters } from "./parseDecimal";
import { listCompatibleUnits, type Unit } from "./unitTable";

/** Spellings other than the symbol, as `normaliseSpelling` returns them. */
const UNIT_SPELLINGS: Partial<Record<Unit, RegExp>> = {
  m: /^met(re|er)s?$/,
  yd: /^(y|yds|yards?)$/,
  ft: /^(feet|foot)$/,
  in: /^(inch|inches|["”″])$/,
  g: /^grams?$/,
  gr: /^(gn|grs|grains?)$/,
  "m/s": /^mps$/,
  "km/h": /^(kmh|kph)$/,
  fps: /^ft?\/s(ec)?$/,
  J: /^joules?$/,
  "ft·lbf": /^(fpe|ft[-·/]?lb[fs]?)$/,
  MIL: /^(mils|mrad)$/,
  hPa: /^mb(ar)?$/,
  "°C": /^c$/,
  "°F": /^f$/,
  "°": /^deg(rees?)?$/,
};

const normaliseSpelling = (text: string): string => text.toLowerCase().replace(/[\s.]/g, "");

/** Splits "850 m/s". Text that ends in no unit of the dimension of `defaultUnit` stays whole. */
export const splitUnitSuffix = (
  text: string,
  defaultUnit: Unit,
): { numberText: string; unit: Unit } => {
  const visibleText = removeInvisibleCharacters(text).trim();
  const suffixIndex = visibleText.search(/\d\D+$/) + 1;
  const unsplitText = { numberText: visibleText, unit: defaultUnit };
  if (suffixIndex === 0) return unsplitText;

  const suffix = normaliseSpelling(visibleText.slice(suffixIndex));
  const unit = listCompatibleUnits(defaultUnit).find(
    (candidate) =>
      normaliseSpelling(candidate) === suffix || UNIT_SPELLINGS[candidate]?.test(suffix),
  );
  return unit ? { numberText: visibleText.slice(0, suffixIndex), unit } : unsplitText;
};
