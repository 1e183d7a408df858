import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ExportCsvButton, Sheet, SwitchRow, Text } from "../../../components";
import { useDatabase, useDisplayUnits, usePdfExport } from "../../../hooks";
import {
  createSeasonReport,
  describeOutcomes,
  formatSeason,
  type SeasonSelection,
} from "../../../services/reports/log";
import { createFieldLogCsv } from "../../../services/spreadsheet";
import { bindSummaryParts } from "../../../units";
import { FilterSummary } from "./FilterSummary";

type Props = { selection: SeasonSelection; onClose: () => void };

export const SeasonReportSheet = ({ selection, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const database = useDatabase();
  const units = useDisplayUnits();
  const { isExporting, exportPdf } = usePdfExport("season");
  // It is not a preference, so that each report with coordinates is asked for.
  const [includesCoordinates, setIncludesCoordinates] = useState(false);

  const exportReport = (): Promise<void> =>
    exportPdf(() => createSeasonReport(database, selection, { units, includesCoordinates }));

  return (
    <Sheet title={t("log.report.sheetTitle")} onClose={onClose}>
      <View>
        <Text variant="strong">{formatSeason(selection.season)}</Text>
        <FilterSummary filter={selection.filter} />
        <Text variant="caption" tone="muted">
          {bindSummaryParts(describeOutcomes(selection.entries))}
        </Text>
      </View>
      <Text>{t("log.report.content")}</Text>
      <SwitchRow
        label={t("log.report.includeCoordinates")}
        detail={t("log.report.includeCoordinatesDetail")}
        value={includesCoordinates}
        onChange={setIncludesCoordinates}
      />
      <Button
        variant="primary"
        icon={FileText}
        label={t("log.report.export")}
        isBusy={isExporting}
        onPress={exportReport}
      />
      <ExportCsvButton
        createTable={() => createFieldLogCsv(database, selection, { units, includesCoordinates })}
      />
    </Sheet>
  );
};
