import FileUp from "lucide-react-native/icons/file-up";
import Gauge from "lucide-react-native/icons/gauge";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import {
  KeyValueRow,
  MessageCard,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { useServices } from "../../../hooks";
import { ChronographFileError } from "../../../services/chronograph";
import { TableFileError } from "../../../services/tables";
import { pickChronographFile, type PickedFile } from "./pickChronographFile";

const FORMAT_KEYS = ["garmin", "labRadar", "magnetoSpeed", "athlon", "plainList"] as const;

export const FileStep = ({ onPicked }: { onPicked: (file: PickedFile) => void }): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const showError = (error: unknown): void => {
    const isRefusal = error instanceof TableFileError || error instanceof ChronographFileError;
    const message = isRefusal ? error.message : t("chronograph.file.unreadable");
    setErrorMessage(message);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(message);
  };

  const chooseFile = async (): Promise<void> => {
    // Parsing blocks the thread, so the busy state is drawn while the picker is still open.
    setIsBusy(true);
    setErrorMessage(undefined);
    const file = await pickChronographFile(services).catch(showError);
    setIsBusy(false);
    if (file) onPicked(file);
  };

  return (
    <Screen
      title={t("chronograph.title")}
      helpArticleId="chronographImport"
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(isBusy ? "chronograph.file.reading" : "chronograph.file.choose")}
          isBusy={isBusy}
          onPress={chooseFile}
        />
      }
    >
      {errorMessage === undefined ? (
        <MessageCard
          icon={Gauge}
          title={t("chronograph.file.title")}
          message={t("chronograph.file.message")}
        />
      ) : (
        <View role="alert">
          <MessageCard
            isWarning
            icon={TriangleAlert}
            title={t("chronograph.file.refused")}
            message={errorMessage}
          />
        </View>
      )}
      <View>
        <SectionHeader
          title={t("chronograph.file.formats")}
          detail={t("chronograph.file.limits")}
        />
        {FORMAT_KEYS.map((key) => (
          <KeyValueRow
            key={key}
            label={t(`chronograph.formats.${key}.name`)}
            value={t(`chronograph.formats.${key}.fileType`)}
          />
        ))}
      </View>
    </Screen>
  );
};
