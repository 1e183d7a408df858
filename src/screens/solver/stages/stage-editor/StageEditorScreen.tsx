import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  DeletedRecordScreen,
  FormTextField,
  PrimaryAction,
  Screen,
  VenueField,
} from "../../../../components";
import {
  useAppNavigation,
  useDisplayUnits,
  useEditorForm,
  useRecordId,
  useRecords,
} from "../../../../hooks";
import { saveStage } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import { createStageForm, type Stage, stageFormSchema } from "../../../../validation";
import { createStageName } from "./createStageName";
import { TargetsSection } from "./TargetsSection";

/** A `stage` without an id holds the values that a new one starts from. */
const StageEditor = ({ stage }: { stage: Partial<Stage> }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stageId = useRecordId(stage.id);
  const units = useDisplayUnits();

  const { form, submitForm } = useEditorForm({
    schema: stageFormSchema,
    defaultValues: createStageForm(stage, units),
    saveValues: (database, values) => saveStage(database, stageId, values),
    onSaved: () => (stage.id ? navigation.goBack() : navigation.replace("StageCard", { stageId })),
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={t(stage.id ? "solver.stages.editor.title" : "solver.stages.add")}
        helpArticleId="stageEditor"
        footer={<PrimaryAction label={t("solver.stages.editor.save")} onPress={submitForm} />}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t("common.name")}
          selectTextOnFocus={!stage.id}
        />
        <TargetsSection isNewStage={!stage.id} />
        <VenueField />
      </Screen>
    </FormProvider>
  );
};

export const StageEditorScreen = ({ route }: ScreenProps<"StageEditor">): ReactElement => {
  const { t } = useTranslation();
  const { stageId, venueId } = route.params;
  const stages = useRecords("stages");
  const stage = stageId ? stages.get(stageId) : { name: createStageName(stages.values()), venueId };

  return stage ? (
    <StageEditor stage={stage} />
  ) : (
    <DeletedRecordScreen title={t("solver.stages.editor.title")} helpArticleId="stageEditor" />
  );
};
