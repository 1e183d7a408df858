import FileUp from "lucide-react-native/icons/file-up";
import Target from "lucide-react-native/icons/target";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MessageCard, Notice, PrimaryAction, Screen } from "../../../components";

type Props = { isBusy?: boolean; errorMessage?: string; onChoose: () => void };

export const FileStep = ({ isBusy, errorMessage, onChoose }: Props): ReactElement => {
  const { t } = useTranslation();
  const isRefused = errorMessage !== undefined;

  return (
    <Screen
      title={t("log.shotMarker.title")}
      helpArticleId="shotMarkerImport"
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(`log.shotMarker.file.${isBusy ? "reading" : "choose"}`)}
          isBusy={isBusy}
          onPress={onChoose}
        />
      }
    >
      <View role={isRefused ? "alert" : undefined}>
        <MessageCard
          isWarning={isRefused}
          icon={isRefused ? TriangleAlert : Target}
          title={t(`log.shotMarker.file.${isRefused ? "refused" : "title"}`)}
          message={errorMessage ?? t("log.shotMarker.file.message")}
        />
      </View>
      <Notice message={t("log.shotMarker.file.limits")} />
    </Screen>
  );
};
