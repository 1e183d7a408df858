import { MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";
import { getDisplayUnits } from "../../src/units/unitSystem";
import {
  createLoadForm,
  createLoadFormSchema,
  createRifleForm,
  rifleFormSchema,
} from "../../src/validation";

/** A copy of `form` with `textsByField` typed in. A quantity keeps its unit. */
export const replaceFieldTexts = (form, textsByField) => ({
  ...form,
  ...Object.fromEntries(
    Object.entries(textsByField).map(([field, text]) => [
      field,
      form[field]?.unit ? { ...form[field], text } : text,
    ]),
  ),
});

/** The result of saving a new rifle with 0.1 MIL clicks. */
export const parseRifleTexts = (textsByField, unitSystem = "metric") => {
  const units = getDisplayUnits({ unitSystem });
  const form = createRifleForm(undefined, { units, defaultClickValue: MATCH_RIFLE.clickValue });
  return rifleFormSchema.safeParse(replaceFieldTexts(form, { name: "Rifle", ...textsByField }));
};

/** The result of saving a new load. */
export const parseLoadTexts = ({ zero = {}, ...textsByField }, unitSystem = "metric") => {
  const form = createLoadForm({ units: getDisplayUnits({ unitSystem }) });
  return createLoadFormSchema(MATCH_RIFLE).safeParse({
    ...replaceFieldTexts(form, { name: "Load", ...textsByField }),
    zero: replaceFieldTexts(form.zero, zero),
  });
};

export const listErrorMessages = ({ error }) => error?.issues.map(({ message }) => message) ?? [];
