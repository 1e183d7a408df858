import FileDown from "lucide-react-native/icons/file-down";
import type { ReactElement } from "react";

import { ImportFileStep } from "../../../components";
import { useFileImport } from "../../../hooks";
import { readRifleFile } from "../../../services/rifle-file";
import type { ScreenProps } from "../../../types";
import { ImportPreview } from "./ImportPreview";

export const RifleImportScreen = ({ route }: ScreenProps<"RifleImport">): ReactElement => {
  const { content, fileStep } = useFileImport({
    initialDocument: route.params?.document,
    readDocuments: readRifleFile,
  });
  if (content) return <ImportPreview content={content} />;

  return (
    <ImportFileStep
      {...fileStep}
      keyPrefix="rifles.file.import"
      helpArticleId="rifleFile"
      icon={FileDown}
    />
  );
};
