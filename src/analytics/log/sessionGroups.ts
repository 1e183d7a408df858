import { least } from "d3-array";

import {
  type AngularUnit,
  calculateAngularSize,
  convertQuantity,
  formatDecimal,
  type Quantity,
} from "../../units";
import type { SessionGroup, ShootingSession } from "../../validation";

type GroupMeasurement = Pick<SessionGroup, "distance" | "size">;

const calculateGroupAngle = ({ size, distance }: GroupMeasurement, unit: AngularUnit): number =>
  calculateAngularSize(convertQuantity(size, "mm"), convertQuantity(distance, "m"), unit);

export const getSessionGroupAngle = (
  group: GroupMeasurement,
  unit: AngularUnit,
): Quantity<AngularUnit> => ({ text: formatDecimal(calculateGroupAngle(group, unit), 2), unit });

/** The group with the smallest angular size, so that different distances compare. */
export const findBestSessionGroup = (
  sessions: readonly ShootingSession[],
): { session: ShootingSession; group: SessionGroup } | undefined =>
  least(
    sessions.flatMap((session) => session.groups.map((group) => ({ session, group }))),
    ({ group }) => calculateGroupAngle(group, "MIL"),
  );
