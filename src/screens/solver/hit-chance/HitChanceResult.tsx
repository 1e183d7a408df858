import { type ReactElement, useState } from "react";

import {
  assessShot,
  findReliableDistanceM,
  type HitCurvePoint,
  type HitModel,
  type LoadMeasurement,
} from "../../../analytics";
import { OutOfReachMessage, RangeDialCard } from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { convertQuantity } from "../../../units";
import type { SolverInput } from "../../../validation";
import { ErrorCostSection } from "./ErrorCostSection";
import { HitChanceCard } from "./HitChanceCard";
import { HitCurveChart } from "./HitCurveChart";

type Props = {
  setup: SolverSetup;
  model: HitModel;
  curve: readonly HitCurvePoint[];
  measurement: LoadMeasurement;
};

/** Starts at the solver's distance. Its dial changes neither that distance nor `curve`. */
export const HitChanceResult = ({ setup, model, curve, measurement }: Props): ReactElement => {
  const [dialledDistance, setDialledDistance] = useState<SolverInput["distance"]>();
  const distance = dialledDistance ?? setup.input.distance;
  const distanceM = convertQuantity(distance, "m");
  const shot = assessShot(model, distanceM);

  return (
    <>
      {shot ? (
        <HitChanceCard
          shot={shot}
          target={model.target}
          distance={distance}
          reliableDistanceM={findReliableDistanceM(curve)}
        />
      ) : (
        <OutOfReachMessage setup={{ ...setup, input: { ...setup.input, distance } }} />
      )}
      <RangeDialCard
        projectile={setup.profile.load.projectile}
        distance={distance}
        onChange={setDialledDistance}
      />
      {shot && <ErrorCostSection shot={shot} measurement={measurement} />}
      <HitCurveChart
        curve={curve}
        targetPoint={shot && { distanceM, probability: shot.probability }}
        distanceUnit={distance.unit}
      />
    </>
  );
};
