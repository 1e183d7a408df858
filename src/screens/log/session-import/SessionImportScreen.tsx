import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, SelectField } from "../../../components";
import type { ScreenProps } from "../../../types";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";
import { type SessionFile, useSessionFile } from "./useSessionFile";

type Props = { file: SessionFile; onChooseFile: () => void };

const FilePreview = ({ file: { fileName, tables }, onChooseFile }: Props): ReactElement => {
  const { t } = useTranslation();
  const [tableIndex, setTableIndex] = useState(0);

  return (
    <PreviewStep key={tableIndex} table={tables[tableIndex]}>
      <ListRow
        title={fileName}
        detail={t("log.sessionImport.summary.chooseAnother")}
        leading={<Icon icon={FileSpreadsheet} size={24} />}
        onPress={onChooseFile}
      />
      {tables.length > 1 && (
        <SelectField
          label={t("log.sessionImport.summary.sheet")}
          hint={t("log.sessionImport.summary.sheetHint")}
          options={tables.map(({ sheetNames }, index) => ({
            value: String(index),
            label: sheetNames.join(", "),
          }))}
          value={String(tableIndex)}
          onChange={(value) => setTableIndex(Number(value))}
        />
      )}
    </PreviewStep>
  );
};

export const SessionImportScreen = ({ route }: ScreenProps<"SessionImport">): ReactElement => {
  const { file, isBusy = false, errorMessage, chooseFile } = useSessionFile(route.params?.document);

  return file ? (
    <FilePreview key={file.id} file={file} onChooseFile={chooseFile} />
  ) : (
    <FileStep isBusy={isBusy} errorMessage={errorMessage} onChoose={chooseFile} />
  );
};
