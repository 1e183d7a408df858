import { type ReactElement, useRef } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findLastZero, listRifleLoads, type TestedCharge } from "../../../analytics";
import {
  Button,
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
import { LateralZeroSection } from "./LateralZeroSection";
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
  const { input: currentAir, updateDraft } = useSolverDraft();
  const defaultProjectile = listRifleLoads(useRecords("loads").values(), rifle.id).at(
    0,
  )?.projectile;
  const opensSightIn = useRef(false);

  const { form, submitForm } = useEditorForm({
    schema: createLoadFormSchema(rifle),
    defaultValues: testedCharge
      ? createChargeLoadForm(testedCharge, currentAir, units)
      : createLoadForm({ load, defaultProjectile, zero, currentAir, units }),
    saveValues: (database, values) => saveLoad(database, identity, values),
    onSaved: (values) => {
      // The solver's distance so far suits a bullet, and is far past an air rifle's range.
      if (!load && values.projectile === "pellet") updateDraft({ distance: values.zero.distance });

      if (testedCharge) navigation.replace("LoadDetail", { loadId });
      else if (opensSightIn.current) navigation.replace("SightIn");
      else navigation.goBack();
    },
  });
  const questions = useWatch({ control: form.control, compute: listLoadFormQuestions });
  const projectile = useWatch({ control: form.control, name: "projectile" });
  const selectProjectileType = useProjectileSwitch(form, !zero && !testedCharge);
  useProjectileChoice(form, params.choice, selectProjectileType);
  const { excessMessage, confirmCharge } = useChargeCheck(form, identity);

  const saveCheckedLoad = async (isSightInNext: boolean): Promise<void> => {
    opensSightIn.current = isSightInNext;
    if (await confirmCharge()) await submitForm();
  };

  return (
    <FormProvider {...form}>
      <Screen
        title={t(load ? "rifles.editLoad" : "rifles.addLoad")}
        helpArticleId="loadEditor"
        footer={
          <QuestionFooter questions={questions}>
            {!load && !testedCharge && (
              <Button
                className="flex-1"
                label={t("rifles.loadEditor.saveAndSightIn")}
                onPress={() => saveCheckedLoad(true)}
              />
            )}
            <PrimaryAction
              label={t("rifles.loadEditor.save")}
              onPress={() => saveCheckedLoad(false)}
            />
          </QuestionFooter>
        }
      >
        {testedCharge ? (
          <TestedChargeCard {...testedCharge} />
        ) : (
          <FindProjectileCard rifleId={rifle.id} projectile={projectile} />
        )}
        <FormTextField
          control={form.control}
          name="name"
          label={t("common.name")}
          placeholder={t(`rifles.loadEditor.namePlaceholders.${projectile}`)}
          hint={t("rifles.loadEditor.nameHint", { rifle: rifle.name })}
        />
        {testedCharge && <ZeroSection form={form} testedCharge={testedCharge} />}
        <ProjectileSection form={form} onTypeChange={selectProjectileType} />
        <InlineQuestion questions={questions} />
        {!testedCharge && <ZeroSection form={form} />}
        <View>
          <DetailsSection form={form} rifle={rifle} isRequested={params.expandsDetails ?? false} />
          <LateralZeroSection form={form} />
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
