import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share-2";
import Upload from "lucide-react-native/icons/upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, PrimaryAction, Screen, SectionHeader } from "../../../components";
import { ContentGrid } from "./ContentGrid";
import { FailureCard } from "./FailureCard";
import { LastExportCard } from "./LastExportCard";
import { SkippedRecordsCard } from "./SkippedRecordsCard";
import type { TransferFailure } from "./useTransfer";

type Props = {
  failure: TransferFailure | undefined;
  onExport: () => void;
  onShare: () => void;
  onImport: () => void;
};

export const BackupOverview = ({ failure, onExport, onShare, onImport }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen
      title={t("backup.title")}
      helpArticleId="backup"
      footer={
        <>
          <Button
            className="flex-1"
            icon={Download}
            label={t("backup.import.action")}
            onPress={onImport}
          />
          <PrimaryAction icon={Upload} label={t("backup.export.action")} onPress={onExport} />
        </>
      }
    >
      {failure && <FailureCard {...failure} />}
      <SkippedRecordsCard />
      <LastExportCard />
      <Button variant="subtle" icon={Share} label={t("backup.export.share")} onPress={onShare} />
      <Notice message={t("backup.export.shareNote")} />
      <SectionHeader title={t("backup.contents")} />
      <ContentGrid />
      <Notice message={t("backup.contentsNote")} />
    </Screen>
  );
};
