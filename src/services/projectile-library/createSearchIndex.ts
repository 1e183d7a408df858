import { convertValue, formatTrimmedDecimal } from "../../units";
import { getCalibre } from "./calibres";
import { listNameVariants } from "./nameVariants";
import type { Projectile } from "./projectile";
import { listCompounds, listTokens, normaliseProductNumber, normaliseText } from "./tokens";

/** What a match in each field adds to a row's score. The order decides what a bare number means. */
const FIELD_SCORES = {
  maker: 11,
  calibre: 10,
  /** For a cartridge, the calibre of its bullet: 308 for a .30-06. */
  loadedCalibre: 9.6,
  weight: 9.5,
  weightInGrams: 9,
  productNumber: 9,
  productLine: 8.5,
  cartridge: 8,
  roundedWeight: 7,
  /** For a bullet, the number in the name of a cartridge that fires it: 223 for a .224 bullet. */
  cartridgeCalibre: 7,
  kind: 5,
  /** For a bullet, the whole name of such a cartridge. */
  compatibleCartridge: 4,
};

export type IndexField = keyof typeof FIELD_SCORES;
export type Posting = { field: IndexField; score: number; rowIndexes: readonly number[] };

export type SearchIndex = {
  terms: ReadonlyMap<string, Posting[]>;
  productNumbers: ReadonlyMap<string, Posting[]>;
};

const KIND_TERMS: Record<Projectile["kind"], string[]> = {
  bullet: ["bullets"],
  cartridge: ["cartridges", "factory", "ammo", "ammunition"],
  rimfire: ["rimfire", "cartridges", "factory", "ammo", "ammunition"],
  pellet: ["pellets", "airgun"],
};

const appendValue = <Key, Value>(valuesByKey: Map<Key, Value[]>, key: Key, value: Value): void => {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
};

/** Lapua's "4 PL/HL 7401" stands for two pack sizes of bullet 7401. */
const listProductNumberVariants = (productNumber: string): string[] =>
  productNumber.startsWith("4 PL/HL")
    ? ["4 PL/HL", "4 PL", "4 HL", ""].map((prefix) => productNumber.replace("4 PL/HL", prefix))
    : [productNumber];

const indexProductNumbers = (projectiles: readonly Projectile[]): Map<string, Posting[]> => {
  const postingsByNumber = new Map<string, Posting[]>();
  projectiles.forEach(({ productNumber }, rowIndex) => {
    if (!productNumber) return;
    const posting: Posting = {
      field: "productNumber",
      score: FIELD_SCORES.productNumber,
      rowIndexes: [rowIndex],
    };
    for (const key of listProductNumberVariants(productNumber).map(normaliseProductNumber)) {
      appendValue(postingsByNumber, key, posting);
    }
  });
  return postingsByNumber;
};

/** Rows share few distinct names and sizes, so each is tokenised once for all of its rows. */
export const createSearchIndex = (projectiles: readonly Projectile[]): SearchIndex => {
  const terms = new Map<string, Posting[]>();

  const groupRows = <Key>(getKey: (projectile: Projectile) => Key): Map<Key, number[]> => {
    const rowIndexesByKey = new Map<Key, number[]>();
    projectiles.forEach((row, rowIndex) => appendValue(rowIndexesByKey, getKey(row), rowIndex));
    return rowIndexesByKey;
  };

  const addTerms = (field: IndexField, texts: string[], rowIndexes: number[], bonus = 0): void => {
    const posting = { field, score: FIELD_SCORES[field] + bonus, rowIndexes };
    for (const text of new Set(texts)) appendValue(terms, text, posting);
  };

  /** Of two product lines with the same term, the shorter is the closer match. */
  const addName = (field: IndexField, name: string, rowIndexes: number[]): void => {
    const variants = listNameVariants(name).map((variant) => listTokens(normaliseText(variant)));
    const texts = variants
      .flatMap((tokens) => [...tokens, ...listCompounds(tokens)])
      .map(({ text }) => text);
    addTerms(field, texts, rowIndexes, field === "productLine" ? 1 / (variants[0].length + 1) : 0);
  };

  const bulletsByDiameter = groupRows(({ kind, diameterIn }) => kind === "bullet" && diameterIn);

  for (const [kind, rows] of groupRows((row) => row.kind)) addTerms("kind", KIND_TERMS[kind], rows);
  for (const [maker, rows] of groupRows((row) => row.maker)) addName("maker", maker, rows);
  for (const [line, rows] of groupRows((row) => row.productLine))
    addName("productLine", line, rows);

  for (const [cartridge, rows] of groupRows((row) => row.cartridge)) {
    if (!cartridge) continue;
    const [{ text: calibreName }] = listTokens(normaliseText(cartridge));
    const bulletRows = bulletsByDiameter.get(projectiles[rows[0]].diameterIn) ?? [];
    addName("cartridge", cartridge, rows);
    addTerms("calibre", [calibreName], rows);
    if (projectiles[rows[0]].kind === "rimfire") continue;
    addTerms("cartridgeCalibre", [calibreName], bulletRows);
    addName("compatibleCartridge", cartridge, bulletRows);
  }

  for (const rows of groupRows((row) => row.kind + row.diameterIn).values()) {
    const { kind, cartridge, diameterIn } = projectiles[rows[0]];
    const field = cartridge ? "loadedCalibre" : "calibre";
    addTerms(field, getCalibre(diameterIn).names, rows);
    // A .22 LR bullet measures .223 in, but "223" never means one.
    if (kind !== "rimfire") addTerms(field, [listTokens(diameterIn)[0].text], rows);
  }

  for (const [weightText, rows] of groupRows((row) => row.weightGr)) {
    const weightGr = Number(weightText);
    const weightG = convertValue(weightGr, "gr", "g");
    addTerms("weight", [weightText], rows);
    addTerms(
      "roundedWeight",
      [String(Math.floor(weightGr)), weightGr.toFixed(0), weightGr.toFixed(1)],
      rows,
    );
    addTerms(
      "weightInGrams",
      [formatTrimmedDecimal(weightG, 1), weightG.toFixed(1), weightG.toFixed(2)],
      rows,
    );
  }

  return { terms, productNumbers: indexProductNumbers(projectiles) };
};
