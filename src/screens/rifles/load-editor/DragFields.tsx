import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DRAG_MODELS } from "../../../ballistics";
import { FieldRow, FormSelectField, Notice, Text } from "../../../components";
import { selectBcSource } from "../../../validation";
import { BcField } from "./BcField";
import type { LoadSectionProps } from "./loadSectionProps";

export const DragFields = ({ form }: LoadSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const [projectile, bcBands] = useWatch({ control, name: ["projectile", "bcBands"] });

  return (
    <>
      <FieldRow>
        <BcField form={form} projectile={projectile} />
        <FormSelectField
          control={control}
          name="dragModel"
          label={t("rifles.fields.dragModel")}
          options={[
            { value: "", label: t("rifles.loadEditor.noDragModel") },
            ...DRAG_MODELS.map((model) => ({ value: model, label: model })),
          ]}
        />
      </FieldRow>
      {selectBcSource({ projectile, bcBands }) === "bcBands" ? (
        <Notice message={t("rifles.loadEditor.bandsReplaceBc")} />
      ) : (
        <Text variant="caption" tone="muted" className="-mt-2">
          {t(`rifles.loadEditor.bcHints.${projectile}`)}
        </Text>
      )}
    </>
  );
};
