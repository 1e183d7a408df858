import { useMemo } from "react";

import { findFlightLimits, type FlightLimits, type TrajectoryInput } from "../ballistics";
import type { SolverSetup } from "./useSolverSetup";

let lastResult: { key: string; limits: FlightLimits } | undefined;

/** Keyed by value, so that a change of distance or of screen does not repeat the flight. */
const findCachedFlightLimits = (input: TrajectoryInput, boreAngleRad: number): FlightLimits => {
  const key = JSON.stringify([input, boreAngleRad]);
  if (lastResult?.key !== key) lastResult = { key, limits: findFlightLimits(input, boreAngleRad) };
  return lastResult.limits;
};

export const useFlightLimits = ({ trajectoryInput, boreAngleRad }: SolverSetup): FlightLimits =>
  useMemo(
    () => findCachedFlightLimits(trajectoryInput, boreAngleRad),
    [trajectoryInput, boreAngleRad],
  );
