import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DRAG_MODELS } from "../../../ballistics";
import {
  FieldRow,
  FormNumberField,
  FormQuantityField,
  FormSelectField,
  Notice,
  SectionHeader,
} from "../../../components";
import { BC_RULE, selectBcSource, VELOCITY_RULE } from "../../../validation";
import { BcBandFields } from "./BcBandFields";
import type { LoadSectionProps } from "./loadSectionProps";

const DRAG_MODEL_OPTIONS = DRAG_MODELS.map((model) => ({ value: model, label: model }));

export const DragSection = ({ form }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const [projectile, pelletBc, bcBands, dragModel] = useWatch({
    control,
    name: ["projectile", "pelletBc", "bcBands", "dragModel"],
  });
  const bcSource = selectBcSource({ projectile, pelletBc: pelletBc.trim(), bcBands });

  // Once the field has held a value it stays, so that it does not vanish while being retyped.
  const [hasHadPelletBc, setHasHadPelletBc] = useState(false);
  if (pelletBc !== "" && !hasHadPelletBc) setHasHadPelletBc(true);

  return (
    <>
      <SectionHeader title={t("rifles.drag")} />
      <FieldRow>
        <FormSelectField
          control={control}
          name="dragModel"
          label={t("rifles.fields.dragModel")}
          options={DRAG_MODEL_OPTIONS}
        />
        <FormQuantityField
          control={control}
          name="muzzleVelocity"
          label={t("rifles.fields.muzzleVelocity")}
          rule={VELOCITY_RULE}
        />
      </FieldRow>
      <FormNumberField control={control} name="bc" label={t("rifles.fields.bc")} rule={BC_RULE} />
      {(projectile === "pellet" || hasHadPelletBc) && (
        <FormNumberField
          control={control}
          name="pelletBc"
          label={t("rifles.fields.pelletBc")}
          hint={t("rifles.loadEditor.pelletBcHint")}
          rule={BC_RULE}
        />
      )}
      <BcBandFields form={form} canAddBand={projectile === "bullet"} />
      <Notice message={t(`rifles.bcInUse.${bcSource}`, { dragModel })} />
    </>
  );
};
