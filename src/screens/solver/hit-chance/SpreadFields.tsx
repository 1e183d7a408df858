import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadMeasurement } from "../../../analytics";
import { CollapsibleSection, FieldRow, QuantityField } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { saveRecord } from "../../../services/storage";
import { formatQuantity, joinSummary } from "../../../units";
import {
  type Load,
  parseTypedSpread,
  TYPED_GROUP_ANGLE_RULE,
  TYPED_VELOCITY_DEVIATION_RULE,
  type TypedSpread,
} from "../../../validation";

type Props = { load: Load; measurement: LoadMeasurement; typedSpread: TypedSpread };

/** A field for each figure that `measurement` lacks. They are collapsed once all are valid. */
export const SpreadFields = ({ load, measurement, typedSpread }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  if (measurement.precision && measurement.velocity) return null;

  const { groupSizeMil, velocityDeviationMps } = parseTypedSpread(typedSpread);
  const updateSpread = (changes: Partial<TypedSpread>): boolean =>
    runWrite((database) =>
      saveRecord(database, "loads", { ...load, typedSpread: { ...typedSpread, ...changes } }),
    );
  const fields = [
    { isMeasured: measurement.precision, quantity: typedSpread.groupSize, ...groupSizeMil },
    {
      isMeasured: measurement.velocity,
      quantity: typedSpread.velocityDeviation,
      ...velocityDeviationMps,
    },
  ].filter(({ isMeasured }) => !isMeasured);

  return (
    <CollapsibleSection
      title={t("solver.hitChance.estimates")}
      summary={joinSummary(fields.map(({ quantity }) => formatQuantity(quantity)))}
      hasError={fields.some(({ value }) => value === undefined)}
    >
      <FieldRow>
        {!measurement.precision && (
          <QuantityField
            label={t("solver.hitChance.fields.groupSize")}
            hint={t("solver.hitChance.groupSizeHint")}
            rule={TYPED_GROUP_ANGLE_RULE}
            value={typedSpread.groupSize}
            error={groupSizeMil.error}
            onChange={(groupSize) => updateSpread({ groupSize })}
          />
        )}
        {!measurement.velocity && (
          <QuantityField
            label={t("solver.hitChance.sources.muzzleVelocity")}
            hint={t("solver.hitChance.velocityDeviationHint")}
            rule={TYPED_VELOCITY_DEVIATION_RULE}
            value={typedSpread.velocityDeviation}
            error={velocityDeviationMps.error}
            onChange={(velocityDeviation) => updateSpread({ velocityDeviation })}
          />
        )}
      </FieldRow>
    </CollapsibleSection>
  );
};
