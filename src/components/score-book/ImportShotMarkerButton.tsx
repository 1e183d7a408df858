import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../button/Button";

export const ImportShotMarkerButton = ({ onPress }: { onPress: () => void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <Button variant="subtle" icon={FileUp} label={t("log.shotMarker.open")} onPress={onPress} />
  );
};
