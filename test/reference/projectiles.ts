import assert from "node:assert/strict";
import { it } from "node:test";

import { parse } from "papaparse";

import { listProjectiles } from "../../src/services/projectile-library";
import {
  parseProjectile,
  PROJECTILE_COLUMNS,
} from "../../src/services/projectile-library/projectile";
import { readReferenceBytes } from "./referenceFiles";

const indexById = (projectiles) => new Map(projectiles.map((row) => [row.id, row]));

it("the bundled projectile library holds the rows of projectiles.csv", () => {
  const csvText = readReferenceBytes("projectiles/projectiles.csv").toString();
  const expected = parse(csvText, { header: true, skipEmptyLines: true }).data.map((row) =>
    parseProjectile(PROJECTILE_COLUMNS.map((column) => row[column])),
  );

  assert.deepEqual(indexById(listProjectiles()), indexById(expected));
});
