import {
  findNearestFace,
  findUnsupportedScore,
  type StringFace,
  type TargetFace,
} from "../../analytics";
import { convertQuantity, convertValue } from "../../units";
import type { FaceDiscipline } from "../../validation";
import { convertShots } from "./convertShots";
import type { ShotMarkerString } from "./types";

/** The device's names of the NRA US and ISSF faces, each with its discipline and size. */
const NAMED_FACES = new Map<string, [FaceDiscipline, string]>([
  ["nra mr-63", ["usHighPower", "300y"]],
  ["nra mr", ["usHighPower", "500y"]],
  ["nra mr-1", ["usHighPower", "600y"]],
  ["nra long range", ["usHighPower", "long range"]],
  ["nra mr-63fc", ["usFClass", "300y"]],
  ["nra mr-65fc", ["usFClass", "500y"]],
  ["nra mr-1fc", ["usFClass", "600y"]],
  ["nra long range fc", ["usFClass", "long range"]],
  ["issf 300m", ["issfRifle", "300m"]],
]);

/** The name of another face is one of these, followed by its size: "600y" or "Long Range". */
const NAME_PREFIXES: [string, FaceDiscipline][] = [
  ["icfra target rifle ", "targetRifle"],
  ["icfra f-class ", "fClass"],
  ["icfra-2008 f-class ", "sixPointFClass"],
  ["bisley target rifle ", "ukTargetRifle"],
  ["bisley f-class ", "ukFClass"],
];

/** From this distance, all faces of a discipline are its long-range face. */
const LONG_RANGE_M = convertValue(800, "yd", "m");

const splitFaceName = (name: string): [FaceDiscipline, string] | undefined => {
  const entry = NAME_PREFIXES.find(([prefix]) => name.startsWith(prefix));
  return entry ? [entry[1], name.slice(entry[0].length)] : NAMED_FACES.get(name);
};

const findFace = (name: string, distanceM: number): TargetFace | undefined => {
  const [discipline, size = ""] = splitFaceName(name.toLowerCase()) ?? [];
  if (!discipline) return undefined;
  if (size === "long range") return findNearestFace(discipline, Math.max(distanceM, LONG_RANGE_M));

  const match = /^(\d+)([ym])/.exec(size);
  if (!match) return undefined;
  const faceDistanceM = convertValue(Number(match[1]), match[2] === "y" ? "yd" : "m", "m");
  const face = findNearestFace(discipline, faceDistanceM);
  return convertQuantity(face.distance, "m") === faceDistanceM ? face : undefined;
};

/** `undefined` unless `source` names a distance, and a face of the app that has its scores. */
export const findStringFace = (source: ShotMarkerString): StringFace | undefined => {
  const { face: faceName, distance } = source;
  if (!faceName || !distance) return undefined;

  const face = findFace(faceName, convertQuantity(distance, "m"));
  if (!face || findUnsupportedScore(convertShots(source), face)) return undefined;
  return {
    discipline: face.discipline,
    faceDistanceM: convertQuantity(face.distance, "m"),
    distance,
  };
};
