import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findLastZero, type TestedCharge } from "../../../analytics";
import { DeletedRecordScreen, FormTextField, PrimaryAction, Screen } from "../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useEditorForm,
  useRecord,
  useRecordId,
  useRecords,
  useSolverDraft,
} from "../../../hooks";
import { saveLoad } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { createLoadForm, createLoadFormSchema, type Load, type Rifle } from "../../../validation";
import { createChargeLoadForm } from "./createChargeLoadForm";
import { DragSection } from "./DragSection";
import { PowderSection } from "./PowderSection";
import { ProjectileSection } from "./ProjectileSection";
import { StabilitySection } from "./StabilitySection";
import { TestedChargeCard } from "./TestedChargeCard";
import { useTestedCharge } from "./useTestedCharge";
import { ZeroSection } from "./ZeroSection";

type Props = { rifle: Rifle; load?: Load; testedCharge?: TestedCharge };

const LoadEditor = ({ rifle, load, testedCharge }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loadId = useRecordId(load?.id);
  const zero = findLastZero(useRecords("zeros").values(), loadId);
  const units = useDisplayUnits();
  const currentAir = useSolverDraft().input;

  const { form, submitForm } = useEditorForm({
    schema: createLoadFormSchema(rifle),
    defaultValues: testedCharge
      ? createChargeLoadForm(testedCharge, currentAir, units)
      : createLoadForm({ load, zero, currentAir, units }),
    saveValues: (database, values) => saveLoad(database, { id: loadId, rifleId: rifle.id }, values),
    onSaved: testedCharge ? () => navigation.replace("LoadDetail", { loadId }) : navigation.goBack,
  });

  return (
    <Screen
      title={t(load ? "rifles.editLoad" : "rifles.addLoad")}
      helpArticleId="loadEditor"
      footer={<PrimaryAction label={t("rifles.loadEditor.save")} onPress={submitForm} />}
    >
      {testedCharge && <TestedChargeCard {...testedCharge} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        placeholder={t("rifles.loadEditor.namePlaceholder")}
        hint={t("rifles.loadEditor.nameHint", { rifle: rifle.name })}
      />
      {testedCharge && <ZeroSection form={form} testedCharge={testedCharge} />}
      <ProjectileSection form={form} hasDefaultZero={!zero && !testedCharge} />
      <DragSection form={form} />
      <StabilitySection form={form} rifle={rifle} />
      {!testedCharge && <ZeroSection form={form} />}
      <PowderSection form={form} />
    </Screen>
  );
};

export const LoadEditorScreen = ({ route }: ScreenProps<"LoadEditor">): ReactElement => {
  const { t } = useTranslation();
  const rifle = useRecord("rifles", route.params.rifleId);
  const load = useRecord("loads", route.params.loadId);
  const testedCharge = useTestedCharge(route.params.sourceChargeId);

  if (!rifle)
    return <DeletedRecordScreen title={t("rifles.editLoad")} helpArticleId="loadEditor" />;
  return <LoadEditor rifle={rifle} load={load} testedCharge={testedCharge} />;
};
