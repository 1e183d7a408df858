import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";
import { useAppNavigation } from "../../../hooks";

export const ImportChronographButton = ({ testId }: { testId: string }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="subtle"
      icon={Gauge}
      label={t("chronograph.open")}
      onPress={() => navigation.navigate("ChronographImport", { testId })}
    />
  );
};
