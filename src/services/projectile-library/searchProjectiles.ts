import { count, sort, sum } from "d3-array";
import memoizeOne from "memoize-one";

import { createSearchIndex, type Posting, type SearchIndex } from "./createSearchIndex";
import { listProjectiles } from "./listProjectiles";
import { findProductNumberPostings, matchQuery } from "./matchQuery";
import type { Projectile } from "./projectile";

/** Longer than every name in the library. */
const MAXIMUM_QUERY_LENGTH = 120;
const MAXIMUM_NEAREST_COUNT = 10;

const getSearchIndex = memoizeOne(createSearchIndex);

const findBestScores = (postings: readonly Posting[]): Map<number, number> => {
  const scoresByRowIndex = new Map<number, number>();
  for (const { score, rowIndexes } of postings) {
    for (const rowIndex of rowIndexes) {
      if (score > (scoresByRowIndex.get(rowIndex) ?? 0)) scoresByRowIndex.set(rowIndex, score);
    }
  }
  return scoresByRowIndex;
};

/** The indexes of the rows that are in each of `postingLists`, by descending total score. */
const rankRows = (postingLists: readonly Posting[][]): number[] => {
  const [totals = new Map<number, number>(), ...otherScores] = postingLists.map(findBestScores);
  for (const scores of otherScores) {
    totals.forEach((total, rowIndex) => {
      const score = scores.get(rowIndex);
      if (score === undefined) totals.delete(rowIndex);
      else totals.set(rowIndex, total + score);
    });
  }

  return Array.from(totals, ([rowIndex, score]) => ({ rowIndex, score }))
    .sort((first, second) => second.score - first.score || first.rowIndex - second.rowIndex)
    .map(({ rowIndex }) => rowIndex);
};

/** The rows that match every part of `query`, best first. A blank query gives the whole library. */
export const searchProjectiles = (query: string): readonly Projectile[] => {
  const projectiles = listProjectiles();
  if (query.trim() === "") return projectiles;
  if (query.length > MAXIMUM_QUERY_LENGTH) return [];

  const index = getSearchIndex(projectiles);
  // A product number can have spaces, so the whole query is also tried as one.
  const exactRows = new Set([
    ...rankRows(matchQuery(index, query, false)),
    ...rankRows([findProductNumberPostings(index, query)]),
  ]);
  const rowIndexes = exactRows.size > 0 ? [...exactRows] : rankRows(matchQuery(index, query, true));
  return rowIndexes.map((rowIndex) => projectiles[rowIndex]);
};

/** The calibres and weights in `query`. Here "308" does not admit a .30-06, and "2820" is no product. */
const matchSizes = (index: SearchIndex, query: string): Posting[][] =>
  matchQuery(index, query.match(/\S*\d\S*/g)?.join(" ") ?? "", false)
    .map((postings) =>
      postings.filter(({ field }) => field !== "loadedCalibre" && field !== "productNumber"),
    )
    .filter((postings) => postings.length > 0);

/**
 * For a `query` without results, such as all the words on a box: the rows of its calibre and weight
 * that match the most of its parts, and at least two.
 */
export const findNearestProjectiles = (query: string): Projectile[] => {
  if (query.length > MAXIMUM_QUERY_LENGTH) return [];

  const projectiles = listProjectiles();
  const index = getSearchIndex(projectiles);
  const scoresByPart = matchQuery(index, query, false).map(findBestScores);
  const candidates = rankRows(matchSizes(index, query)).filter(
    (rowIndex) => count(scoresByPart, (scores) => scores.get(rowIndex)) >= 2,
  );

  return sort(candidates, (rowIndex) => -sum(scoresByPart, (scores) => scores.get(rowIndex)))
    .slice(0, MAXIMUM_NEAREST_COUNT)
    .map((rowIndex) => projectiles[rowIndex]);
};
