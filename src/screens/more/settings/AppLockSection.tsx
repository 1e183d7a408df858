import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, SwitchRow } from "../../../components";
import { useOverlays, useServices } from "../../../hooks";
import { usePreferenceState } from "./usePreferenceState";

export const AppLockSection = (): ReactElement => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { showErrorToast } = useOverlays();
  const [isEnabled, setIsEnabled] = usePreferenceState("isAppLockEnabled");

  const enableLock = async (): Promise<void> => {
    const result = await biometrics.authenticateOwner(t("more.appLock.enablePrompt"));
    if (result === "authenticated") setIsEnabled(true);
    if (result === "no-passcode") showErrorToast(t("more.appLock.passcodeRequired"));
    if (result === "failed") showErrorToast(t("more.appLock.checkFailed"));
  };

  const disableLock = async (): Promise<void> => {
    const result = await biometrics.authenticateOwner(t("more.appLock.disablePrompt"));
    if (result === "authenticated" || result === "no-passcode") setIsEnabled(false);
    if (result === "failed") showErrorToast(t("more.appLock.checkFailed"));
  };

  return (
    <>
      <SectionHeader title={t("more.settings.security")} />
      <SwitchRow
        label={t("more.appLock.label")}
        detail={t("more.appLock.detail")}
        value={isEnabled}
        onChange={isEnabled ? disableLock : enableLock}
      />
    </>
  );
};
