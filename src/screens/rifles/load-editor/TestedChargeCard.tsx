import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  listCharges,
  listVelocitiesMps,
  measureMuzzleVelocity,
  type TestedCharge,
} from "../../../analytics";
import { Card, Notice, Readout, ReadoutRow } from "../../../components";
import { useDisplayUnits, useRecords } from "../../../hooks";
import { listVelocityNotes } from "../../../services/reports";

export const TestedChargeCard = ({ charge, test, load }: TestedCharge): ReactElement => {
  const { t } = useTranslation();
  const velocity = measureMuzzleVelocity(charge, useDisplayUnits().velocity);
  const velocityNotes = listVelocityNotes(listCharges(test, useRecords("chargeResults")), [charge]);

  return (
    <Card tone="accent" className="gap-2">
      <ReadoutRow>
        <Readout
          label={t("loadDevelopment.figures.weight")}
          value={charge.weight.text}
          unit={charge.weight.unit}
          tone="accent"
        />
        <Readout
          label={t("loadDevelopment.figures.average")}
          value={velocity.text}
          unit={velocity.unit}
        />
        <Readout
          label={t("loadDevelopment.shots")}
          value={String(listVelocitiesMps(charge.shots).length)}
        />
      </ReadoutRow>
      {velocityNotes.map((note) => (
        <Notice key={note} tone="danger" message={note} />
      ))}
      <Notice tone="wind" message={t("loadDevelopment.useCharge.confirmZero")} />
      {load.powderSensitivity && (
        <Notice message={t("loadDevelopment.useCharge.powderCleared", { load: load.name })} />
      )}
    </Card>
  );
};
