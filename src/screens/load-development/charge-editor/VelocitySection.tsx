import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeInvalidVelocities } from "../../../analytics";
import { FieldRow, Notice, SectionHeader } from "../../../components";
import { useDisplayUnits, useWriteOperation } from "../../../hooks";
import { updateShot } from "../../../services/storage/operations/loadTestOperations";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { VelocityField } from "./VelocityField";

/**
 * The fields are keyed by shot and not by charge. A change of charge therefore keeps the keyboard
 * open on the same shot, which is the order of round-robin firing.
 */
export const VelocitySection = ({ charges, charge }: ChargeEditorProps): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const displayUnit = useDisplayUnits().velocity;
  // One chronograph serves the whole test, so empty fields take the unit that is already in use.
  const firstVelocity = charges
    .flatMap(({ shots }) => shots)
    .find((shot) => shot.velocity)?.velocity;
  const emptyVelocity = { text: "", unit: firstVelocity?.unit ?? displayUnit };
  const invalidNote = describeInvalidVelocities(charges.filter(({ id }) => id !== charge.id));

  return (
    <>
      <SectionHeader title={t("loadDevelopment.figures.velocities")} />
      <FieldRow>
        {charge.shots.map((shot, shotIndex) => (
          <VelocityField
            key={shotIndex}
            shotNumber={shotIndex + 1}
            value={shot.velocity ?? emptyVelocity}
            onChange={(velocity) =>
              runWrite((database) => updateShot(database, charge, shotIndex, { velocity }))
            }
          />
        ))}
      </FieldRow>
      {invalidNote && <Notice tone="wind" message={invalidNote} />}
    </>
  );
};
