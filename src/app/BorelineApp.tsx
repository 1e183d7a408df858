import "../theme/global.css";

import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DoubleTapOverlay, OverlayHost } from "../components";
import { createOverlays, DatabaseContext, OverlaysContext, ServicesContext } from "../hooks";
import { i18n } from "../i18n";
import type { Services } from "../services/device";
import { openDatabase } from "../services/storage";
import { addLockSuspension } from "./app-lock/addLockSuspension";
import { AppLockGate } from "./app-lock/AppLockGate";
import { createAppLock } from "./app-lock/createAppLock";
import { ContentColumn } from "./ContentColumn";
import { CrashView } from "./CrashView";
import { createFileOpener } from "./incoming-files/createFileOpener";
import { AppNavigator } from "./navigation/AppNavigator";
import { RecoveryGate } from "./recovery/RecoveryGate";
import { ThemeProvider } from "./ThemeProvider";
import { useAppFonts } from "./useAppFonts";

type Props = { services: Services };

export const BorelineApp = ({ services }: Props): ReactElement | null => {
  const [database] = useState(() => openDatabase(services));
  const [overlays] = useState(createOverlays);
  const [appLock] = useState(() =>
    createAppLock(() => database.store.getState().preferences.isAppLockEnabled),
  );
  const [lockAwareServices] = useState(() => addLockSuspension(services, appLock));
  const [fileOpener] = useState(() => createFileOpener(services, appLock, overlays));

  useEffect(() => services.incomingFiles.subscribe(fileOpener.openFile), [services, fileOpener]);

  // The splash screen stays until the first view is drawn.
  if (!useAppFonts()) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={lockAwareServices}>
        <DatabaseContext value={database}>
          <OverlaysContext value={overlays}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                {/* Preloading can flash the iOS keyboard at launch. */}
                <KeyboardProvider preload={false}>
                  <ThemeProvider>
                    <ContentColumn>
                      <AppLockGate appLock={appLock}>
                        <ErrorBoundary FallbackComponent={CrashView}>
                          <OverlayHost>
                            <RecoveryGate>
                              <AppNavigator
                                navigationRef={fileOpener.navigationRef}
                                onChange={fileOpener.handleNavigationChange}
                              />
                            </RecoveryGate>
                          </OverlayHost>
                        </ErrorBoundary>
                      </AppLockGate>
                    </ContentColumn>
                    <DoubleTapOverlay />
                  </ThemeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </OverlaysContext>
        </DatabaseContext>
      </ServicesContext>
    </I18nextProvider>
  );
};
