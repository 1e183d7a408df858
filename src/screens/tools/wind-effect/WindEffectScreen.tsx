import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  CorrectionNotices,
  CorrectionUnitControl,
  FieldPair,
  InvalidRangeCard,
  OffsetChips,
  QuantityField,
  Screen,
  SolverSetupGate,
} from "../../../components";
import { type SolverSetup, useCorrectionUnit, useKeepScreenAwake } from "../../../hooks";
import {
  parseWindSpeedRange,
  RANGE_BOUNDS,
  updateWindSpeedRange,
  WIND_SPEED_RULE,
} from "../../../validation";
import { DirectionCard } from "./DirectionCard";
import { useWindSpeedRange } from "./useWindSpeedRange";
import { WindGridSection } from "./WindGridSection";

const WindEffect = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const [correctionUnit, setCorrectionUnit] = useCorrectionUnit(setup.profile.rifle);
  useKeepScreenAwake();

  // The direction follows the solver until it is edited here.
  const [editedDirectionDeg, setDirectionDeg] = useState<number>();
  const directionDeg = editedDirectionDeg ?? setup.trajectoryInput.windDirectionDeg;
  const [fields, saveFields] = useWindSpeedRange();
  const { range, errors } = parseWindSpeedRange(fields);

  // During a drag the clock renders first, and the grid skips directions that are already outdated.
  const gridDirectionDeg = useDeferredValue(directionDeg);

  return (
    <>
      <DirectionCard
        profile={setup.profile}
        directionDeg={directionDeg}
        onChange={setDirectionDeg}
      />
      <FieldPair>
        {RANGE_BOUNDS.map((bound) => (
          <QuantityField
            key={bound}
            label={t(`tools.wind.bounds.${bound}`)}
            rule={WIND_SPEED_RULE}
            value={{ text: fields[bound], unit: fields.unit }}
            error={errors[bound]}
            onChange={(speed) => saveFields(updateWindSpeedRange(fields, bound, speed))}
          />
        ))}
      </FieldPair>
      <CorrectionUnitControl value={correctionUnit} onChange={setCorrectionUnit} />
      <OffsetChips load={setup.profile.load} />
      {range ? (
        <WindGridSection
          setup={setup}
          range={range}
          directionDeg={gridDirectionDeg}
          correctionUnit={correctionUnit}
        />
      ) : (
        <InvalidRangeCard />
      )}
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </>
  );
};

export const WindEffectScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("tools.wind.title")} helpArticleId="windEffect">
      {(setup, headerProps) => (
        <Screen {...headerProps}>
          <WindEffect setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};
