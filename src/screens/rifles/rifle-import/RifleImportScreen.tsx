import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { EmptyView, PrimaryAction, RefusalCard, Screen } from "../../../components";
import { MAXIMUM_RIFLE_FILE_BYTE_COUNT, type RifleFileRefusal } from "../../../services/rifle-file";
import type { ScreenProps } from "../../../types";
import { formatByteCount } from "../../../units";
import { ImportPreview } from "./ImportPreview";
import { useRifleFile } from "./useRifleFile";

const RifleRefusalCard = ({ refusal }: { refusal: RifleFileRefusal }): ReactElement => {
  const { t } = useTranslation();
  const limit = formatByteCount(MAXIMUM_RIFLE_FILE_BYTE_COUNT);
  const message = t(`rifles.file.import.refusals.${refusal}`, { limit });

  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <RefusalCard title={t("rifles.file.import.refused")} message={message} />;
};

export const RifleImportScreen = ({ route }: ScreenProps<"RifleImport">): ReactElement => {
  const { t } = useTranslation();
  const { result, isBusy, chooseFile } = useRifleFile(route.params?.document);
  if (result?.content) return <ImportPreview content={result.content} />;

  return (
    <Screen
      title={t("rifles.file.import.title")}
      helpArticleId="rifleFile"
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(isBusy ? "rifles.file.import.reading" : "rifles.file.import.choose")}
          isBusy={isBusy}
          onPress={chooseFile}
        />
      }
    >
      {result ? (
        <RifleRefusalCard refusal={result.refusal} />
      ) : (
        <EmptyView
          icon={FileDown}
          title={t("rifles.file.import.introTitle")}
          message={t("rifles.file.import.introMessage")}
        />
      )}
    </Screen>
  );
};
