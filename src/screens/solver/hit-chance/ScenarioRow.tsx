import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, SheetRow } from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { i18n } from "../../../i18n";
import { bindUnits, formatQuantity } from "../../../units";
import { type HitScenario, parseHitScenario, type SolverInput } from "../../../validation";
import { ScenarioFields } from "./ScenarioFields";

const describeTarget = (scenario: HitScenario): string =>
  i18n.t(`solver.hitChance.targets.${scenario.shape}`, {
    diameter: formatQuantity(scenario.diameter),
    width: formatQuantity(scenario.width),
    height: formatQuantity(scenario.height),
  });

const describeMargins = (scenario: HitScenario, input: SolverInput): string =>
  i18n.t("solver.hitChance.margins", {
    wind:
      input.windSpeed.unit === scenario.windMargin.unit
        ? input.windSpeed.text
        : formatQuantity(input.windSpeed),
    windMargin: formatQuantity(scenario.windMargin),
    distanceMargin: formatQuantity(scenario.distanceMargin),
  });

type Props = { setup: SolverSetup; scenario: HitScenario };

/** Shows the target and the margins, and opens a sheet that edits them. */
export const ScenarioRow = ({ setup: { input, profile }, scenario }: Props): ReactElement => {
  const { t } = useTranslation();
  const error = Object.values(parseHitScenario(scenario).errors).find(Boolean);
  const name = t("solver.hitChance.scenario");
  const target = describeTarget(scenario);
  const margins = describeMargins(scenario, input);

  return (
    <SheetRow
      title={error ? name : bindUnits(target)}
      detail={error ? undefined : margins}
      accessibilityLabel={`${name}: ${error ?? `${target}, ${margins}`}`}
      sheetTitle={name}
      renderSheet={() => <ScenarioFields projectile={profile.load.projectile} />}
    >
      {error !== undefined && <Notice tone="danger" message={error} />}
    </SheetRow>
  );
};
