import CalendarSearch from "lucide-react-native/icons/calendar-search";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, PrimaryAction, Screen } from "../../../components";
import { useAppNavigation, useDiscardGuard, useOverlays, useWriteOperation } from "../../../hooks";
import type { SessionTable } from "../../../services/spreadsheet";
import { saveImportedLog } from "../../../services/storage";
import { ColumnSection } from "./ColumnSection";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { ImportSummary } from "./ImportSummary";
import { NameSection } from "./NameSection";
import { ParsedSessionList } from "./ParsedSessionList";
import { RowErrorCard } from "./RowErrorCard";
import { useImportPreview } from "./useImportPreview";

/** `children` identify the file, above the preview. */
type Props = { table: SessionTable; children: ReactNode };

export const PreviewStep = ({ table, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const { showDialog, showToast } = useOverlays();
  const preview = useImportPreview(table);
  const { choices, updateChoices, ambiguousDate, canReadDates, rowErrors, plan } = preview;
  const sessionCount = plan.sessions.length;
  const releaseGuard = useDiscardGuard(preview.hasChangedChoices && sessionCount > 0);

  const confirmRowErrors = (): Promise<boolean> =>
    showDialog({
      icon: TriangleAlert,
      title: t("log.sessionImport.rowErrors.question", { count: rowErrors.length }),
      message: t("log.sessionImport.rowErrors.questionMessage"),
      confirmLabel: t("log.sessionImport.rowErrors.confirm"),
    });

  const importSessions = async (): Promise<void> => {
    if (rowErrors.length > 0 && !(await confirmRowErrors())) return;

    runWrite(
      (database) => saveImportedLog(database, plan),
      () => {
        releaseGuard();
        navigation.goBack();
        showToast(t("log.sessionImport.done", { count: sessionCount }));
      },
    );
  };

  return (
    <Screen
      title={t("log.sessionImport.title")}
      helpArticleId="sessionImport"
      footer={
        <PrimaryAction
          label={
            canReadDates
              ? t("log.sessionImport.confirm", { count: sessionCount })
              : t("log.sessionImport.title")
          }
          isDisabled={sessionCount === 0}
          onPress={importSessions}
        />
      }
    >
      {children}
      {choices.columns.date === undefined && (
        <MessageCard
          isWarning
          icon={CalendarSearch}
          title={t("log.sessionImport.noDate.title")}
          message={t("log.sessionImport.noDate.message")}
        />
      )}
      {ambiguousDate && (
        <DateOrderQuestion
          date={ambiguousDate}
          order={choices.dateOrder}
          onChange={(dateOrder) => updateChoices({ dateOrder })}
        />
      )}
      {canReadDates && <ImportSummary preview={preview} />}
      {rowErrors.length > 0 && <RowErrorCard rowErrors={rowErrors} />}
      <ColumnSection preview={preview} />
      <NameSection collection="rifles" preview={preview} />
      <NameSection collection="venues" preview={preview} />
      {preview.sessions.length > 0 && <ParsedSessionList sessions={preview.sessions} />}
    </Screen>
  );
};
