import { readShots } from "../readShots";
import type { DeviceFormat } from "../types";
import { findLabelledValues } from "./findLabelledValues";

/**
 * Per series, a summary and then "Series, Shot, Speed", with the unit in an unlabelled next column.
 * The XFR app omits the Series column and names the series in a Notes row.
 */
export const magnetoSpeedFormat: DeviceFormat = {
  isHeader: (cells) => /^(series,)?shot,speed(,|$)/i.test(cells.join(",")),

  readSeries: (table) => {
    const { preamble, header, body, sheetName } = table;
    const hasSeriesColumn = /^series$/i.test(header.cells[0]);
    const name = hasSeriesColumn
      ? body.at(0)?.cells[0]
      : findLabelledValues(preamble, /^notes$/i)[0];
    const columns = hasSeriesColumn
      ? { shotNumber: 1, velocity: 2, unit: 3 }
      : { shotNumber: 0, velocity: 1, unit: 2 };
    return { name: name || sheetName, ...readShots(table, columns) };
  },
};
