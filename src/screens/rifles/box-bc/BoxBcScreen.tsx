import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DRAG_MODELS } from "../../../ballistics";
import {
  FieldRow,
  FormQuantityField,
  FormSelectField,
  PrimaryAction,
  Screen,
  Text,
} from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import {
  boxFormSchema,
  createBoxForm,
  DISTANCE_RULE,
  solveBoxForm,
  VELOCITY_RULE,
} from "../../../validation";
import { useReturnToLoadEditor } from "../useReturnToLoadEditor";
import { BoxResultCard } from "./BoxResultCard";

export const BoxBcScreen = ({ route }: ScreenProps<"BoxBc">): ReactElement => {
  const { t } = useTranslation();
  const returnChoice = useReturnToLoadEditor(route.params.rifleId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(boxFormSchema),
    defaultValues: createBoxForm(useDisplayUnits()),
    mode: "onTouched",
  });
  const result = useWatch({ control, compute: solveBoxForm });

  const submitForm = handleSubmit(() => {
    if (result.status === "solved") returnChoice({ source: "box", ...result.values });
  });

  return (
    <Screen
      title={t("projectiles.box.title")}
      helpArticleId="boxBc"
      footer={
        <PrimaryAction
          label={t("projectiles.box.use")}
          isDisabled={result.status !== "solved" && result.status !== "incomplete"}
          onPress={submitForm}
        />
      }
    >
      <Text tone="muted">{t("projectiles.box.introduction")}</Text>
      <FormQuantityField
        control={control}
        name="muzzleVelocity"
        label={t("rifles.fields.muzzleVelocity")}
        rule={VELOCITY_RULE}
      />
      <FieldRow>
        <FormQuantityField
          control={control}
          name="velocity"
          label={t("projectiles.box.velocity")}
          rule={VELOCITY_RULE}
        />
        <FormQuantityField
          control={control}
          name="distance"
          label={t("projectiles.box.distance")}
          rule={DISTANCE_RULE}
        />
      </FieldRow>
      <BoxResultCard result={result} />
      <FormSelectField
        control={control}
        name="dragModel"
        label={t("rifles.fields.dragModel")}
        hint={t("projectiles.box.dragModelHint")}
        options={DRAG_MODELS.map((model) => ({ value: model, label: model }))}
      />
    </Screen>
  );
};
