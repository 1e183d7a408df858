import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, EmptyView, Notice } from "../../components";
import { useOverlays, useServices } from "../../hooks";
import type { AuthenticationResult } from "../../services/device";

type Props = { onUnlock: () => void };

/** Prompts once on mount. A prompt on each return to the foreground would repeat after a cancel. */
export const LockView = ({ onUnlock }: Props): ReactElement => {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { showErrorToast } = useOverlays();
  const insets = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  const handleResult = (result: AuthenticationResult): void => {
    setHasFailed(result === "failed");
    if (result === "no-passcode") showErrorToast(t("more.appLock.passcodeRemoved"));
    // Removing the device passcode requires that passcode, so `no-passcode` is the owner's choice.
    if (result === "authenticated" || result === "no-passcode") onUnlock();
  };

  const requestUnlock = (): void =>
    void biometrics.authenticateOwner(t("more.appLock.unlockPrompt")).then(handleResult);

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    requestUnlock();
  });
  useEffect(() => handleMount(), []);

  // Android's back button would otherwise reach the hidden navigator, sheet or dialog.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyView
          icon={Lock}
          title={t("more.appLock.lockedTitle")}
          message={t("more.appLock.lockedMessage")}
        />
      </ScrollView>
      <View className="gap-3 p-4">
        {hasFailed && <Notice tone="danger" message={t("more.appLock.checkFailed")} />}
        <Button
          variant="primary"
          icon={LockOpen}
          label={t("more.appLock.unlock")}
          onPress={requestUnlock}
        />
      </View>
    </View>
  );
};
