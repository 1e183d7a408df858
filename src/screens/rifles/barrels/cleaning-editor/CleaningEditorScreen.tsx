import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  DeletedRecordScreen,
  DeleteRecordButton,
  FormTextField,
  LogTimeField,
  Notice,
  PrimaryAction,
  Screen,
  type ScreenHeaderProps,
} from "../../../../components";
import { useAppNavigation, useEditorForm, useRecord } from "../../../../hooks";
import { saveRecord } from "../../../../services/storage";
import type { ScreenProps } from "../../../../types";
import { type Cleaning, cleaningFormSchema } from "../../../../validation";

type Props = ScreenHeaderProps & { cleaning: Cleaning };

const CleaningEditor = ({ cleaning, ...headerProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, submitForm, releaseGuard } = useEditorForm({
    schema: cleaningFormSchema,
    defaultValues: cleaning,
    saveValues: (database, values) => saveRecord(database, "cleanings", values),
    onSaved: () => navigation.goBack(),
  });

  return (
    <Screen
      {...headerProps}
      footer={<PrimaryAction label={t("barrels.cleaningEditor.save")} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <LogTimeField name="date" />
      </FormProvider>
      <Notice message={t("barrels.cleaningEditor.dateNote")} />
      <FormTextField control={form.control} name="notes" label={t("log.fields.notes")} multiline />
      <DeleteRecordButton
        collection="cleanings"
        id={cleaning.id}
        label={t("barrels.cleaningEditor.delete")}
        question={t("barrels.cleaningEditor.deleteQuestion")}
        describeScope={() => t("barrels.cleaningEditor.deleteMessage")}
        onDeleted={releaseGuard}
      />
    </Screen>
  );
};

export const CleaningEditorScreen = ({ route }: ScreenProps<"CleaningEditor">): ReactElement => {
  const { t } = useTranslation();
  const cleaning = useRecord("cleanings", route.params.cleaningId);
  const headerProps = {
    title: t("barrels.cleaningEditor.title"),
    helpArticleId: "barrel",
  } as const;

  return cleaning ? (
    <CleaningEditor {...headerProps} cleaning={cleaning} />
  ) : (
    <DeletedRecordScreen {...headerProps} />
  );
};
