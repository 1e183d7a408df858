import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks";
import { Button } from "../button/Button";
import { Notice } from "../notice/Notice";

type Props = { message: string; isDenied: boolean };

export const SensorFailureNotice = ({ message, isDenied }: Props): ReactElement => {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <>
      <Notice tone="wind" message={message} />
      {isDenied && (
        <Button
          variant="subtle"
          label={t("common.openSettings")}
          onPress={linking.openSystemSettings}
        />
      )}
    </>
  );
};
