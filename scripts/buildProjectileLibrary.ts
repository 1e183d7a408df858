import { readFileSync, writeFileSync } from "node:fs";

import { rollup, sort } from "d3-array";
import { parse } from "papaparse";

import {
  PROJECTILE_COLUMNS,
  PROJECTILE_KINDS,
} from "../src/services/projectile-library/projectile";

const OUTPUT_PATH = "src/services/projectile-library/projectiles.json";

type CsvRow = Record<(typeof PROJECTILE_COLUMNS)[number], string>;

const csvPath = process.argv[2];
if (!csvPath) throw new Error("Usage: npm run build:projectiles -- CSV_FILE");

const { data, errors, meta } = parse<CsvRow>(readFileSync(csvPath, "utf8"), {
  header: true,
  skipEmptyLines: "greedy",
});
const missingColumns = PROJECTILE_COLUMNS.filter((column) => !meta.fields?.includes(column));
if (missingColumns.length > 0)
  throw new Error(`${csvPath} lacks the columns ${missingColumns.join(", ")}`);
if (errors.length > 0) throw new Error(`${csvPath}, row ${errors[0].row}: ${errors[0].message}`);

const countRowsBy = (column: keyof CsvRow): ((row: CsvRow) => number) => {
  const rowCounts = rollup(
    data,
    (rows) => rows.length,
    (row) => row[column],
  );
  return (row) => rowCounts.get(row[column]) ?? 0;
};
const countDiameterRows = countRowsBy("diameter_in");
const countCartridgeRows = countRowsBy("cartridge");

// This order breaks the ties of a search, so common calibres and cartridges come first.
const lines = sort(
  data,
  (row) => PROJECTILE_KINDS.findIndex((kind) => kind === row.kind),
  (row) => -countCartridgeRows(row),
  (row) => row.cartridge,
  (row) => -countDiameterRows(row),
  (row) => Number(row.diameter_in),
  (row) => Number(row.weight_gr),
  (row) => -Number(row.g7_bc),
  (row) => -Number(row.g1_bc),
).map((row) => JSON.stringify(PROJECTILE_COLUMNS.map((column) => row[column])));

writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
console.log(`${OUTPUT_PATH}: ${lines.length} rows`);
