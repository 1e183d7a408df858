import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";
import { type SolverSetup, useAppNavigation, useDisplayUnits } from "../../../hooks";
import { formatVelocityInUse } from "../../../services/reports";
import { formatQuantity } from "../../../units";

type Props = { setup: SolverSetup };

/** Says whether the load's velocity follows the temperature, and opens the load's editor. */
export const PowderTemperatureRow = ({ setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { profile, input, trajectoryInput } = setup;
  const { id: loadId, rifleId } = profile.load;

  return (
    <ListRow
      title={t("solver.corrections.powder.title")}
      detail={t(`solver.corrections.powder.${trajectoryInput.powder ? "enabled" : "disabled"}`, {
        velocity: formatVelocityInUse(trajectoryInput, units.velocity),
        temperature: formatQuantity(input.temperature),
      })}
      onPress={() => navigation.navigate("LoadEditor", { rifleId, loadId, expandsDetails: true })}
    />
  );
};
