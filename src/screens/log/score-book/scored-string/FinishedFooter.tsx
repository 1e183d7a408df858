import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SessionString } from "../../../../analytics";
import { Button, PrimaryAction } from "../../../../components";
import { useAppNavigation, useDatabase, useIsCompactLayout, usePdfExport } from "../../../../hooks";
import { createScoreCard } from "../../../../services/reports/score-book";

export const FinishedFooter = ({ string, session }: SessionString): ReactElement => {
  const { t } = useTranslation();
  const database = useDatabase();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const { isExporting, exportPdf } = usePdfExport(string.id);

  const printScoreCard = (): Promise<void> =>
    exportPdf(() => createScoreCard(database, { string, session }));

  return (
    <>
      <Button
        className="min-w-[40%]"
        label={t("log.scoreBook.finished.next")}
        onPress={() => navigation.replace("NewScoredString", { sessionId: session.id })}
      />
      <PrimaryAction
        icon={isCompact ? undefined : Printer}
        label={t("log.scoreBook.card.title")}
        isBusy={isExporting}
        onPress={printScoreCard}
      />
    </>
  );
};
