import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ImportFileStep, KeyValueRow, Notice, SectionHeader } from "../../../components";
import type { FileStepProps } from "../../../hooks";
import { SESSION_FIELDS } from "../../../services/spreadsheet";
import { MAXIMUM_CSV_ROW_COUNT } from "../../../services/tables";

export const FileStep = (props: FileStepProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ImportFileStep
      {...props}
      keyPrefix="log.sessionImport"
      helpArticleId="sessionImport"
      icon={FileSpreadsheet}
    >
      <View>
        <SectionHeader
          title={t("log.sessionImport.file.columns")}
          detail={t("log.sessionImport.file.example")}
        />
        {SESSION_FIELDS.map((field) => (
          <KeyValueRow
            key={field}
            label={t(`log.sessionImport.fields.${field}`)}
            value={t(`log.sessionImport.file.examples.${field}`)}
          />
        ))}
      </View>
      <Notice message={t("log.sessionImport.file.limits", { limit: MAXIMUM_CSV_ROW_COUNT })} />
    </ImportFileStep>
  );
};
