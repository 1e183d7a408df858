import FileDown from "lucide-react-native/icons/file-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ExportCsvButton } from "../../../components";
import { useAppNavigation, useDatabase, useDisplayUnits } from "../../../hooks";
import { createSessionCsv } from "../../../services/spreadsheet";
import type { ShootingSession } from "../../../validation";

/** `sessions` are the listed ones, which the export holds. */
type Props = { sessions: readonly ShootingSession[] };

export const SessionFileButtons = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const units = useDisplayUnits();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="subtle"
        icon={FileDown}
        label={t("log.sessionImport.open")}
        accessibilityLabel={t("log.sessionImport.link")}
        onPress={() => navigation.navigate("SessionImport")}
      />
      <ExportCsvButton
        className="grow"
        createTable={() => createSessionCsv(database, sessions, units)}
      />
    </View>
  );
};
