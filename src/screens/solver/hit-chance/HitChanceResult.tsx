import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  assessShot,
  calculateHitCurve,
  findReliableDistanceM,
  type HitModel,
  type LoadMeasurement,
} from "../../../analytics";
import {
  DialCard,
  DistanceDial,
  MessageCard,
  Notice,
  useOutOfReachMessage,
} from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { convertQuantity, formatQuantity, joinSummary } from "../../../units";
import { ErrorCostSection } from "./ErrorCostSection";
import { formatHitPercent } from "./formatHitPercent";
import { HitChanceCard } from "./HitChanceCard";
import { HitCurveChart } from "./HitCurveChart";

const OutOfReachMessage = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const message = useOutOfReachMessage(setup);
  return (
    <MessageCard isWarning icon={TriangleAlert} title={t("solver.noSolution")} message={message} />
  );
};

type Props = { setup: SolverSetup; model: HitModel; measurement: LoadMeasurement };

export const HitChanceResult = ({ setup, model, measurement }: Props): ReactElement => {
  const { t } = useTranslation();
  const { distance } = setup.input;
  const distanceM = convertQuantity(distance, "m");
  const curve = calculateHitCurve(model, distanceM);
  const shot = assessShot(model, distanceM);

  return (
    <>
      {shot ? (
        <>
          <HitChanceCard
            shot={shot}
            target={model.target}
            reliableDistanceM={findReliableDistanceM(curve)}
            distanceUnit={distance.unit}
          />
          <Notice message={t("solver.hitChance.assumptions")} />
          <ErrorCostSection shot={shot} measurement={measurement} />
        </>
      ) : (
        <OutOfReachMessage setup={setup} />
      )}
      <HitCurveChart
        curve={curve}
        targetPoint={shot && { distanceM, probability: shot.probability }}
        distanceUnit={distance.unit}
      />
      <DialCard
        label={t("solver.range")}
        valueText={joinSummary([
          formatQuantity(distance),
          shot && formatQuantity({ text: formatHitPercent(shot.probability), unit: "%" }),
        ])}
      >
        <DistanceDial projectile={setup.profile.load.projectile} />
      </DialCard>
    </>
  );
};
