import FileCheck from "lucide-react-native/icons/file-check";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card, CountComparison, Icon, Notice, Screen, Text } from "../../../components";
import { countStagedContent } from "../../../services/backup";
import { sumCounts } from "../../../services/storage";
import { bindSummaryParts, formatByteCount, formatDayAndTime, joinSummary } from "../../../units";
import { FailureCard } from "./FailureCard";
import type { PendingImport } from "./useBackupImport";
import { useLastExportSummary } from "./useLastExportSummary";
import { useStoredContentCounts } from "./useStoredContentCounts";
import type { TransferFailure } from "./useTransfer";
import { WarningCard } from "./WarningCard";

type Props = {
  pendingImport: PendingImport;
  failure: TransferFailure | undefined;
  onExport: () => void;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Shows what a valid backup holds and what it would replace. */
export const ImportReview = ({
  pendingImport,
  failure,
  onExport,
  onConfirm,
  onCancel,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const lastExportSummary = useLastExportSummary();
  const currentCounts = useStoredContentCounts();
  const hasData = sumCounts(currentCounts) > 0;
  const { fileName, byteCount, content } = pendingImport;

  return (
    <Screen
      title={t("backup.import.title")}
      helpArticleId="backup"
      footer={
        <>
          <Button className="grow" label={t("common.cancel")} onPress={onCancel} />
          <Button
            className="grow"
            variant={hasData ? "destructive" : "primary"}
            label={t(hasData ? "backup.import.replace" : "backup.import.confirm")}
            onPress={onConfirm}
          />
        </>
      }
    >
      {failure && <FailureCard {...failure} />}
      <Card className="flex-row items-center gap-3">
        <Icon icon={FileCheck} size={32} />
        <View className="flex-1">
          <Text variant="strong">{fileName}</Text>
          <Text variant="caption" tone="muted">
            {bindSummaryParts(
              joinSummary([formatDayAndTime(content.exportedAt), formatByteCount(byteCount)]),
            )}
          </Text>
        </View>
      </Card>
      {hasData ? (
        <WarningCard
          tone="wind"
          title={t("backup.import.warningTitle")}
          message={t("backup.import.warningMessage")}
        >
          <Button icon={Upload} label={t("backup.import.exportFirst")} onPress={onExport} />
          <Notice message={lastExportSummary} />
        </WarningCard>
      ) : (
        <Notice message={t("backup.import.nothingToReplace")} />
      )}
      <CountComparison
        currentCounts={currentCounts}
        replacementTitle={t("backup.import.column")}
        replacementCounts={countStagedContent(pendingImport)}
      />
    </Screen>
  );
};
