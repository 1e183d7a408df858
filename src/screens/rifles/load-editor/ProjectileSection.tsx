import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldRow, FormQuantityField, SectionHeader, SegmentedControl } from "../../../components";
import {
  isBlank,
  MUZZLE_VELOCITY_RULE,
  PROJECTILE_TYPES,
  PROJECTILE_WEIGHT_RULE,
  type ProjectileType,
} from "../../../validation";
import { AdvertisedVelocityNotice } from "../AdvertisedVelocityNotice";
import { DragFields } from "./DragFields";
import type { LoadSectionProps } from "./loadSectionProps";
import { MuzzleEnergyCaption } from "./MuzzleEnergyCaption";

type Props = LoadSectionProps & { onTypeChange: (type: ProjectileType) => void };

export const ProjectileSection = ({ form, onTypeChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const [projectile, muzzleVelocity, advertisedVelocity] = useWatch({
    control,
    name: ["projectile", "muzzleVelocity", "advertisedVelocity"],
  });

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
        onChange={onTypeChange}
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
          name="muzzleVelocity"
          label={t("rifles.fields.muzzleVelocity")}
          hint={isBlank(muzzleVelocity.text) ? t("rifles.loadEditor.velocityHint") : undefined}
          rule={MUZZLE_VELOCITY_RULE}
        />
      </FieldRow>
      <MuzzleEnergyCaption form={form} />
      <AdvertisedVelocityNotice
        muzzleVelocity={muzzleVelocity}
        advertisedVelocity={advertisedVelocity}
      />
      <DragFields form={form} />
    </>
  );
};
