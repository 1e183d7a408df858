import { sum } from "d3-array";

import type { ShootingSession } from "../../validation";

export const sumRounds = (sessions: readonly ShootingSession[]): number =>
  sum(sessions, (session) => session.roundCount);
