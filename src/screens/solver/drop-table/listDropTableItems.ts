import { listTableDistances } from "../../../analytics";
import { type FlightLimits, integrateFlight, type TrajectoryRow } from "../../../ballistics";
import type { SolverSetup } from "../../../hooks";
import { convertValue } from "../../../units";
import type { TableRange } from "../../../validation";

export type DropTableItem =
  | { type: "row"; distanceM: number; row: TrajectoryRow; isTarget: boolean }
  | { type: "transonic" | "subsonic" | "reach"; distanceM: number };

/** The rows at each step, the target and the maximum, with a marker at each flight limit. */
export const listDropTableItems = (
  { trajectoryInput, boreAngleRad, input }: SolverSetup,
  tableRange: TableRange,
  { transonicDistanceM = 0, subsonicDistanceM = 0, reachM }: FlightLimits,
): DropTableItem[] => {
  const targetDistance = Number(input.distance.text);
  const distances = listTableDistances(tableRange, [Math.min(targetDistance, tableRange.maximum)]);
  const distancesM = distances.map((distance) => convertValue(distance, input.distance.unit, "m"));
  const rows = integrateFlight(trajectoryInput, boreAngleRad, distancesM);

  const items: DropTableItem[] = rows.map((row, index) => ({
    type: "row",
    distanceM: row.distanceM,
    row,
    isTarget: distances[index] === targetDistance,
  }));
  const isInTable = (distanceM: number): boolean =>
    distanceM > 0 && distanceM < rows[rows.length - 1].distanceM;
  if (isInTable(transonicDistanceM))
    items.push({ type: "transonic", distanceM: transonicDistanceM });
  if (isInTable(subsonicDistanceM)) items.push({ type: "subsonic", distanceM: subsonicDistanceM });
  items.sort((first, second) => first.distanceM - second.distanceM);

  return rows.length < distances.length ? [...items, { type: "reach", distanceM: reachM }] : items;
};
