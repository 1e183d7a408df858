import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  FieldRow,
  FormQuantityField,
  SectionHeader,
  SegmentedControl,
  Text,
} from "../../../components";
import {
  DEFAULT_ZERO_DISTANCES,
  PROJECTILE_DIAMETER_RULE,
  PROJECTILE_LENGTH_RULE,
  PROJECTILE_TYPES,
  PROJECTILE_WEIGHT_RULE,
  type ProjectileType,
} from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { hasDefaultZero: boolean };

export const ProjectileSection = ({ form, hasDefaultZero }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const projectile = useWatch({ control, name: "projectile" });
  const [bulletDragModel, setBulletDragModel] = useState(getValues("dragModel"));

  /** A pellet selects G1. Returning to a bullet restores the drag model that its BC belongs to. */
  const selectProjectile = (type: ProjectileType): void => {
    if (type === "pellet") setBulletDragModel(getValues("dragModel"));
    setValue("projectile", type, { shouldDirty: true });
    setValue("dragModel", type === "pellet" ? "G1" : bulletDragModel, { shouldDirty: true });

    const { text, unit } = getValues("zero.distance");
    if (hasDefaultZero && text === DEFAULT_ZERO_DISTANCES[projectile]) {
      setValue("zero.distance", { text: DEFAULT_ZERO_DISTANCES[type], unit });
    }
  };

  return (
    <>
      <SectionHeader title={t("rifles.fields.projectile")} />
      <SegmentedControl
        accessibilityLabel={t("rifles.fields.projectile")}
        options={PROJECTILE_TYPES.map((type) => ({
          value: type,
          label: t(`rifles.projectileTypes.${type}`),
        }))}
        value={projectile}
        onChange={selectProjectile}
      />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="weight"
          label={t("rifles.fields.weight")}
          rule={PROJECTILE_WEIGHT_RULE}
        />
        <FormQuantityField
          control={control}
          name="diameter"
          label={t("rifles.fields.diameter")}
          rule={PROJECTILE_DIAMETER_RULE}
        />
        <FormQuantityField
          control={control}
          name="bulletLength"
          label={t("rifles.fields.length")}
          rule={PROJECTILE_LENGTH_RULE}
        />
      </FieldRow>
      <Text variant="caption" tone="muted">
        {t("rifles.loadEditor.dimensionsHint")}
      </Text>
    </>
  );
};
