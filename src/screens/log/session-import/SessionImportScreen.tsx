import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, ListRow, SelectField } from "../../../components";
import { useFileImport, useServices } from "../../../hooks";
import { readSessionTables, type SessionTable } from "../../../services/spreadsheet";
import { readTableBytes } from "../../../services/tables";
import type { ScreenProps } from "../../../types";
import { FileStep } from "./FileStep";
import { PreviewStep } from "./PreviewStep";

/** `id` differs for each picked file. */
type SessionFile = { id: string; fileName: string; tables: SessionTable[] };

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
  const { createId } = useServices();
  const { content: file, fileStep } = useFileImport({
    initialDocument: route.params?.document,
    readDocuments: async (fileSystem, { temporaryUri, fileName }) => {
      const bytes = await readTableBytes(fileSystem, temporaryUri);
      return { id: createId(), fileName, tables: await readSessionTables(bytes) };
    },
  });
  if (!file) return <FileStep {...fileStep} />;

  return <FilePreview key={file.id} file={file} onChooseFile={fileStep.onChoose} />;
};
