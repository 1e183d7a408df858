import { i18n } from "../../../i18n";
import { convertQuantity, type Quantity, roundDecimal, type Unit } from "../../../units";

/** A string stays text in a spreadsheet. `isoText` is a date or a time, which it should convert. */
export type CsvCell = string | number | number[] | { isoText: string } | undefined;

/** `title` names the file. */
export type CsvTable = { title: string; headings: string[]; rows: CsvCell[][] };

export type CsvColumn<Item> = { title: string; unit?: string; getCell: (item: Item) => CsvCell };

/** Enough for any typed figure. It removes the floating-point error of a conversion. */
const MAXIMUM_FRACTION_DIGITS = 4;

export const roundFigure = (value: number, fractionDigits = MAXIMUM_FRACTION_DIGITS): number =>
  roundDecimal(value, fractionDigits);

export const formatFlag = (isSet: boolean): string =>
  i18n.t(isSet ? "tables.csv.yes" : "tables.csv.no");

/** Converts each quantity to `unit`, so that the heading holds for the whole column. */
export const createQuantityColumn = <Item>(
  title: string,
  unit: Unit,
  getQuantity: (item: Item) => Quantity | undefined,
): CsvColumn<Item> => ({
  title,
  unit,
  getCell: (item) => {
    const quantity = getQuantity(item);
    return quantity && roundFigure(convertQuantity(quantity, unit));
  },
});

export const createCsvTable = <Item>(
  title: string,
  items: readonly Item[],
  columns: CsvColumn<Item>[],
): CsvTable => ({
  title,
  headings: columns.map((column) =>
    column.unit ? `${column.title} (${column.unit})` : column.title,
  ),
  rows: items.map((item) => columns.map(({ getCell }) => getCell(item))),
});
