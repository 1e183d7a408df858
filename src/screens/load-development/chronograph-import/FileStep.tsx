import FileUp from "lucide-react-native/icons/file-up";
import Gauge from "lucide-react-native/icons/gauge";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  KeyValueRow,
  MessageCard,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";

const FORMAT_KEYS = [
  "garmin",
  "labRadar",
  "magnetoSpeed",
  "athlon",
  "chargeTable",
  "plainList",
] as const;

type Props = { isBusy: boolean; errorMessage: string | undefined; onChoose: () => void };

export const FileStep = ({ isBusy, errorMessage, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Screen
      title={t("chronograph.title")}
      helpArticleId="chronographImport"
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(isBusy ? "chronograph.file.reading" : "chronograph.file.choose")}
          isBusy={isBusy}
          onPress={onChoose}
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
