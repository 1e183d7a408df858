import {
  calculateMmPerUnit,
  createPhotoConverter,
  findGroupCentre,
  findWidestPair,
  listGroupImpacts,
} from "../../analytics";
import type { LabelledHole, MarkedGroup, PhotoPoint, PhotoScale } from "../../types";
import { type Impact, PHOTO_SIZE_UNITS } from "../../validation";
import type { CanvasPoint, PointMark, TargetMark } from "./types";

/** A ring of this radius goes round the hole of any bullet up to .338. */
const HOLE_RADIUS_MM = 4.5;

/** In points. */
const MINIMUM_HOLE_RADIUS = 3;
const MAXIMUM_CENTRE_RADIUS = 7;
const MAXIMUM_AIM_RADIUS = 12;
const GRID_AIM_RADIUS = 9;

type SelectableHole = LabelledHole & Pick<PointMark, "isSelected">;
type ProjectImpact = (impact: Impact) => CanvasPoint;

/** In points, on a photo that is shown at `pointsPerUnit`. */
export const calculateHoleRadius = (scale: PhotoScale, pointsPerUnit: number): number =>
  Math.max(MINIMUM_HOLE_RADIUS, (HOLE_RADIUS_MM * pointsPerUnit) / calculateMmPerUnit(scale));

export const createGridAimMark = (projectImpact: ProjectImpact): PointMark => ({
  kind: "aim",
  ...projectImpact({ x: 0, y: 0 }),
  radius: GRID_AIM_RADIUS,
  tone: "text",
});

export const createHoleMark = (
  { impact, label, isFlyer, isSelected }: SelectableHole,
  projectImpact: ProjectImpact,
  radius: number,
  tone: PointMark["tone"],
): PointMark => ({
  kind: "hole",
  ...projectImpact(impact),
  radius,
  label,
  tone: isFlyer ? "wind" : tone,
  isDashed: isFlyer,
  isSelected,
});

/** The holes of a group, a cross on its centre, and a dashed line between its two widest holes. */
export const listGroupMarks = (
  holes: readonly SelectableHole[],
  projectImpact: ProjectImpact,
  holeRadius: number,
): TargetMark[] => {
  const holeMarks = holes.map((hole) => createHoleMark(hole, projectImpact, holeRadius, "accent"));
  const impacts = listGroupImpacts(holes);
  const centre = findGroupCentre(impacts);
  const widestPair = findWidestPair(impacts);
  if (!centre || !widestPair) return holeMarks;

  const [start, end] = widestPair.map(projectImpact);
  const radius = Math.min(holeRadius * 0.6, MAXIMUM_CENTRE_RADIUS);
  return [
    { kind: "line", start, end, tone: "accent", isDashed: true },
    ...holeMarks,
    { kind: "centre", ...projectImpact(centre), radius, tone: "wind" },
  ];
};

/** Where a group should land, if that is not the aim point. */
export type ExpectedPoint = { impact: Impact; label: string };

/** A dashed ring on the expected point, and a dashed line to it from the centre of `holes`. */
export const listExpectedPointMarks = (
  { impact, label }: ExpectedPoint,
  holes: readonly LabelledHole[],
  projectImpact: ProjectImpact,
): TargetMark[] => {
  const end = projectImpact(impact);
  const ring: PointMark = {
    kind: "expected",
    ...end,
    radius: MAXIMUM_AIM_RADIUS,
    label,
    tone: "accent",
    isDashed: true,
  };
  const centre = findGroupCentre(listGroupImpacts(holes));
  if (!centre) return [ring];

  return [{ kind: "line", start: projectImpact(centre), end, tone: "wind", isDashed: true }, ring];
};

/** The aim points and groups on a photo whose centre is shown at `centre`. */
export const listPhotoMarks = (
  groups: readonly MarkedGroup[],
  centre: CanvasPoint,
  pointsPerUnit: number,
): TargetMark[] => {
  const projectPoint = ({ x, y }: PhotoPoint): CanvasPoint => ({
    x: centre.x + x * pointsPerUnit,
    y: centre.y - y * pointsPerUnit,
  });

  return groups.flatMap(({ alignment, holes, name }): TargetMark[] => {
    const { convertImpactToPoint } = createPhotoConverter(alignment);
    const holeRadius = calculateHoleRadius(alignment, pointsPerUnit);
    const radius = Math.min(holeRadius, MAXIMUM_AIM_RADIUS);
    return [
      { kind: "aim", ...projectPoint(alignment.aimPoint), radius, tone: "wind", label: name },
      ...listGroupMarks(holes, (impact) => projectPoint(convertImpactToPoint(impact)), holeRadius),
    ];
  });
};

/** For a photo that is contained in a square of `sideLength` points. */
export const listContainedPhotoMarks = (
  groups: readonly MarkedGroup[],
  sideLength: number,
): TargetMark[] =>
  listPhotoMarks(groups, { x: sideLength / 2, y: sideLength / 2 }, sideLength / PHOTO_SIZE_UNITS);
