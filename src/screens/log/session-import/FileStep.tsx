import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  KeyValueRow,
  MessageCard,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { SESSION_FIELDS } from "../../../services/spreadsheet";
import { MAXIMUM_CSV_ROW_COUNT } from "../../../services/tables";

type Props = { isBusy: boolean; errorMessage: string | undefined; onChoose: () => void };

export const FileStep = ({ isBusy, errorMessage, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  const isRefused = errorMessage !== undefined;

  return (
    <Screen
      title={t("log.sessionImport.title")}
      helpArticleId="sessionImport"
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(`log.sessionImport.file.${isBusy ? "reading" : "choose"}`)}
          isBusy={isBusy}
          onPress={onChoose}
        />
      }
    >
      <View role={isRefused ? "alert" : undefined}>
        <MessageCard
          isWarning={isRefused}
          icon={isRefused ? TriangleAlert : FileSpreadsheet}
          title={t(`log.sessionImport.file.${isRefused ? "refused" : "title"}`)}
          message={errorMessage ?? t("log.sessionImport.file.message")}
        />
      </View>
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
    </Screen>
  );
};
