import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice, SectionHeader, StabilityGauge } from "../../../components";
import { parseFormStability, type Rifle } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { rifle: Rifle };

export const StabilitySection = ({ form: { control }, rifle }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const [projectile, weight, diameter, bulletLength, muzzleVelocity, zero] = useWatch({
    control,
    name: ["projectile", "weight", "diameter", "bulletLength", "muzzleVelocity", "zero"],
  });
  if (projectile !== "bullet") return null;

  const stability = parseFormStability(rifle, {
    projectile,
    weight,
    diameter,
    bulletLength,
    muzzleVelocity,
    zero,
  });
  return (
    <>
      <SectionHeader title={t("rifles.stability.title")} detail={t("rifles.stability.inZeroAir")} />
      {stability.error === undefined ? (
        <StabilityGauge stabilityFactor={stability.value} />
      ) : (
        <Notice message={stability.error} />
      )}
    </>
  );
};
