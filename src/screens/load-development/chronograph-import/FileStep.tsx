import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ImportFileStep, KeyValueRow, SectionHeader } from "../../../components";
import type { FileStepProps } from "../../../hooks";

const FORMAT_KEYS = [
  "garmin",
  "labRadar",
  "magnetoSpeed",
  "athlon",
  "chargeTable",
  "plainList",
] as const;

export const FileStep = (props: FileStepProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ImportFileStep
      {...props}
      keyPrefix="chronograph"
      helpArticleId="chronographImport"
      icon={Gauge}
    >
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
    </ImportFileStep>
  );
};
