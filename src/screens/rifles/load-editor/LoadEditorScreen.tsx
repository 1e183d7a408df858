import type { ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findLastZero, type TestedCharge } from "../../../analytics";
import {
  DeletedRecordScreen,
  FormTextField,
  MissingSightHeightView,
  PrimaryAction,
  Screen,
} from "../../../components";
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
import type { ScreenProps, SolverRoutes } from "../../../types";
import {
  type CompleteRifle,
  createLoadForm,
  createLoadFormSchema,
  isRifleComplete,
  listLoadFormQuestions,
  type Load,
} from "../../../validation";
import { InlineQuestion, QuestionFooter } from "../FormQuestions";
import { NotesField } from "../NotesField";
import { createChargeLoadForm } from "./createChargeLoadForm";
import { DetailsSection } from "./DetailsSection";
import { FindProjectileCard } from "./FindProjectileCard";
import { ProjectileSection } from "./ProjectileSection";
import { RecipeSection } from "./RecipeSection";
import { TestedChargeCard } from "./TestedChargeCard";
import { useChargeCheck } from "./useChargeCheck";
import { useProjectileChoice } from "./useProjectileChoice";
import { useProjectileSwitch } from "./useProjectileSwitch";
import { useTestedCharge } from "./useTestedCharge";
import { ZeroAirSection } from "./ZeroAirSection";
import { ZeroSection } from "./ZeroSection";

type Props = {
  rifle: CompleteRifle;
  load?: Load;
  testedCharge?: TestedCharge;
  params: SolverRoutes["LoadEditor"];
};

const LoadEditor = ({ rifle, load, testedCharge, params }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loadId = useRecordId(load?.id);
  const identity = { id: loadId, rifleId: rifle.id };
  const zero = findLastZero(useRecords("zeros").values(), loadId);
  const units = useDisplayUnits();
  const currentAir = useSolverDraft().input;

  const { form, submitForm } = useEditorForm({
    schema: createLoadFormSchema(rifle),
    defaultValues: testedCharge
      ? createChargeLoadForm(testedCharge, currentAir, units)
      : createLoadForm({ load, zero, currentAir, units }),
    saveValues: (database, values) => saveLoad(database, identity, values),
    onSaved: testedCharge ? () => navigation.replace("LoadDetail", { loadId }) : navigation.goBack,
  });
  const questions = useWatch({ control: form.control, compute: listLoadFormQuestions });
  const selectProjectileType = useProjectileSwitch(form, !zero && !testedCharge);
  useProjectileChoice(form, params.choice, selectProjectileType);
  const { excessMessage, confirmCharge } = useChargeCheck(form, identity);

  const saveCheckedLoad = async (): Promise<void> => {
    if (await confirmCharge()) await submitForm();
  };

  return (
    <FormProvider {...form}>
      <Screen
        title={t(load ? "rifles.editLoad" : "rifles.addLoad")}
        helpArticleId="loadEditor"
        footer={
          <QuestionFooter questions={questions}>
            <PrimaryAction label={t("rifles.loadEditor.save")} onPress={saveCheckedLoad} />
          </QuestionFooter>
        }
      >
        {testedCharge ? (
          <TestedChargeCard {...testedCharge} />
        ) : (
          <FindProjectileCard rifleId={rifle.id} />
        )}
        <FormTextField
          control={form.control}
          name="name"
          label={t("common.name")}
          placeholder={t("rifles.loadEditor.namePlaceholder")}
          hint={t("rifles.loadEditor.nameHint", { rifle: rifle.name })}
        />
        {testedCharge && <ZeroSection form={form} testedCharge={testedCharge} />}
        <ProjectileSection form={form} onTypeChange={selectProjectileType} />
        <InlineQuestion questions={questions} />
        {!testedCharge && <ZeroSection form={form} />}
        <View>
          <DetailsSection form={form} rifle={rifle} isRequested={params.expandsDetails ?? false} />
          <ZeroAirSection form={form} />
          <RecipeSection form={form} excessMessage={excessMessage} />
          <NotesField />
        </View>
      </Screen>
    </FormProvider>
  );
};

export const LoadEditorScreen = ({ route }: ScreenProps<"LoadEditor">): ReactElement => {
  const { t } = useTranslation();
  const rifle = useRecord("rifles", route.params.rifleId);
  const load = useRecord("loads", route.params.loadId);
  const testedCharge = useTestedCharge(route.params.sourceChargeId);

  if (!rifle)
    return <DeletedRecordScreen title={t("rifles.editLoad")} helpArticleId="loadEditor" />;
  if (!isRifleComplete(rifle)) {
    return (
      <Screen title={t(load ? "rifles.editLoad" : "rifles.addLoad")} helpArticleId="loadEditor">
        <MissingSightHeightView rifle={rifle} />
      </Screen>
    );
  }
  return <LoadEditor rifle={rifle} load={load} testedCharge={testedCharge} params={route.params} />;
};
