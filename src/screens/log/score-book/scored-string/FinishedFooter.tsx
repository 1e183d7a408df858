import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SessionString } from "../../../../analytics";
import { Button, PrimaryAction } from "../../../../components";
import { useDatabase, usePdfExport } from "../../../../hooks";
import { createScoreCard } from "../../../../services/reports/score-book";
import { getReportDirectoryUri } from "../../../../services/storage";
import { useStringUpdate } from "./useStringUpdate";

export const FinishedFooter = ({ string, session }: SessionString): ReactElement => {
  const { t } = useTranslation();
  const database = useDatabase();
  const updateString = useStringUpdate(string.id);
  const { isExporting, exportPdf } = usePdfExport();

  const printScoreCard = (): Promise<void> =>
    exportPdf(
      () => createScoreCard(database, { string, session }),
      getReportDirectoryUri(database, string.id),
    );

  return (
    <>
      <Button
        className="min-w-[36%]"
        label={t("log.scoreBook.finished.reopen")}
        onPress={() => updateString(() => ({ isFinished: false }))}
      />
      <PrimaryAction
        icon={Printer}
        label={t("log.scoreBook.card.title")}
        isBusy={isExporting}
        onPress={printScoreCard}
      />
    </>
  );
};
