import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  DeletedRecordScreen,
  FormSidedField,
  FormTextField,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import {
  useAppNavigation,
  useEditorForm,
  useOverlays,
  useRecord,
  useRecordId,
  useWriteOperation,
} from "../../../hooks";
import { deleteOffset, saveOffset } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import {
  createOffsetForm,
  createOffsetFormSchema,
  type Load,
  OFFSET_ANGLE_RULE,
  type Rifle,
} from "../../../validation";

type Props = { rifle: Rifle; load: Load; offsetId?: string };

const OffsetEditor = ({ rifle, load, offsetId }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showDialog } = useOverlays();
  const runWrite = useWriteOperation();
  const id = useRecordId(offsetId);
  const { offsets = [] } = load;
  const storedOffset = offsets.find((offset) => offset.id === offsetId);

  const { form, submitForm, releaseGuard } = useEditorForm({
    schema: createOffsetFormSchema(offsets.filter((offset) => offset.id !== id)),
    defaultValues: createOffsetForm(storedOffset, rifle.clickValue.unit),
    saveValues: (database, values) => saveOffset(database, load, { ...values, id }),
    onSaved: navigation.goBack,
  });

  const confirmDeletion = async (name: string): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: t("solver.offsets.deleteQuestion"),
      message: t("solver.offsets.deleteMessage", { name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed || !runWrite((database) => deleteOffset(database, load, id))) return;
    releaseGuard();
    navigation.goBack();
  };

  return (
    <Screen
      title={t(offsetId ? "solver.offsets.edit" : "solver.offsets.add")}
      helpArticleId="offsets"
      footer={<PrimaryAction label={t("solver.offsets.save")} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        placeholder={t("solver.offsets.namePlaceholder")}
        hint={t("solver.offsets.nameHint", { load: load.name })}
      />
      <SectionHeader title={t("solver.offsets.shift")} />
      {(["vertical", "horizontal"] as const).map((axis) => (
        <FormSidedField
          key={axis}
          control={form.control}
          name={axis}
          axis={axis}
          rule={OFFSET_ANGLE_RULE}
        />
      ))}
      <Notice message={t("solver.offsets.shiftHint")} />
      {storedOffset && (
        <Button
          className="mt-6"
          variant="destructive"
          icon={Trash}
          label={t("solver.offsets.delete")}
          onPress={() => confirmDeletion(storedOffset.name)}
        />
      )}
    </Screen>
  );
};

export const OffsetEditorScreen = ({ route }: ScreenProps<"OffsetEditor">): ReactElement => {
  const { t } = useTranslation();
  const load = useRecord("loads", route.params.loadId);
  const rifle = useRecord("rifles", load?.rifleId);

  if (!load || !rifle) {
    return <DeletedRecordScreen title={t("solver.offsets.edit")} helpArticleId="offsets" />;
  }
  return <OffsetEditor rifle={rifle} load={load} offsetId={route.params.offsetId} />;
};
