import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { PrimaryAction } from "../../../components";
import { useOverlays, useServices } from "../../../hooks";
import { APP_VERSION, FEEDBACK_RECIPIENT } from "../appConfig";
import { createMailtoUrl } from "./createMailtoUrl";

export const FeedbackButton = (): ReactElement => {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showErrorToast } = useOverlays();

  const composeFeedback = (): void => {
    const system = t(`more.support.systems.${Platform.OS === "ios" ? "ios" : "android"}`, {
      version: Platform.Version,
    });
    const url = createMailtoUrl({
      recipient: FEEDBACK_RECIPIENT,
      subject: t("more.support.mailSubject"),
      body: t("more.support.mailBody", { version: APP_VERSION, system }),
    });
    linking.openUrl(url).catch(() => showErrorToast(t("more.support.noMailApp")));
  };

  return <PrimaryAction icon={Mail} label={t("more.support.compose")} onPress={composeFeedback} />;
};
