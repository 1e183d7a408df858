/** Markup that `html` inserts without escaping. */
export type HtmlFragment = { readonly markup: string };

type HtmlValue = string | number | false | undefined | HtmlFragment | readonly HtmlValue[];

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const renderValue = (value: HtmlValue): string => {
  if (value === undefined || value === false) return "";
  if (typeof value !== "object") return escapeText(String(value));
  return "markup" in value ? value.markup : value.map(renderValue).join("");
};

/**
 * A template tag. Strings and numbers are escaped for text and quoted attributes, fragments are
 * inserted as they are, arrays are concatenated, and `false` and `undefined` are omitted.
 */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment => ({
  markup: strings.map((text, index) => text + renderValue(values[index])).join(""),
});
