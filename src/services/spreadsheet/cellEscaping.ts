const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Text that a spreadsheet converts to a number or a date, such as ".308", "30-06" or "0042". */
const NUMERIC_PATTERN = /^[.,]?\d[\d.,:/-]*(e\+?\d+|%)?$/i;

/** Its conversion to a number changes no character. */
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Ignores leading apostrophes, so that `unescapeCellText` restores text that starts with one. */
const needsEscaping = (text: string): boolean => {
  const content = text.replace(/^'+/, "");
  return (
    FORMULA_PATTERN.test(content) ||
    (NUMERIC_PATTERN.test(content) && !SHORT_INTEGER_PATTERN.test(content))
  );
};

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export const escapeCellText = (text: string): string => (needsEscaping(text) ? `'${text}` : text);

export const unescapeCellText = (text: string): string =>
  text.startsWith("'") && needsEscaping(text) ? text.slice(1) : text;
