import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow, Notice, QuantityField, SegmentedControl } from "../../../components";
import type { Unit } from "../../../units";
import {
  HIT_SCENARIO_RULES,
  HIT_TARGET_SHAPES,
  type HitScenarioField,
  parseHitScenario,
  type ProjectileType,
} from "../../../validation";
import { useHitScenario } from "./useHitScenario";

type Props = { projectile: ProjectileType };

export const ScenarioFields = ({ projectile }: Props): ReactElement => {
  const { t } = useTranslation();
  const { scenario, updateScenario } = useHitScenario(projectile);
  const { errors } = parseHitScenario(scenario);

  const renderField = (name: HitScenarioField): ReactElement => (
    <QuantityField<Unit>
      label={t(`solver.hitChance.fields.${name}`)}
      rule={HIT_SCENARIO_RULES[name]}
      value={scenario[name]}
      error={errors[name]}
      onChange={(value) => updateScenario({ [name]: value })}
    />
  );

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("solver.hitChance.fields.shape")}
        options={HIT_TARGET_SHAPES.map((value) => ({
          value,
          label: t(`solver.hitChance.shapes.${value}`),
        }))}
        value={scenario.shape}
        onChange={(shape) => updateScenario({ shape })}
      />
      {scenario.shape === "circle" ? (
        renderField("diameter")
      ) : (
        <FieldRow>
          {renderField("width")}
          {renderField("height")}
        </FieldRow>
      )}
      <FieldRow>
        {renderField("windMargin")}
        {renderField("distanceMargin")}
      </FieldRow>
      <Notice message={t("solver.hitChance.marginNote")} />
    </>
  );
};
