import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormNumberField } from "../../../components";
import { BC_FIELD_NAMES, BC_RULE, type ProjectileType } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { projectile: ProjectileType; hint?: string };

/** The field that holds the single BC of `projectile`. */
export const BcField = ({ form, projectile, hint }: Props): ReactElement => {
  const { t } = useTranslation();
  const name = BC_FIELD_NAMES[projectile];

  return (
    <FormNumberField
      key={name}
      control={form.control}
      name={name}
      label={t(`rifles.fields.${name}`)}
      hint={hint}
      rule={BC_RULE}
    />
  );
};
