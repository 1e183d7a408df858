import { type ReactElement, type ReactNode, useEffect } from "react";
import { AppState, View } from "react-native";
import { useStore } from "zustand";

import { BrandHeader } from "../../components";
import type { AppLock } from "./createAppLock";
import { LockView } from "./LockView";

type Props = { appLock: AppLock; children: ReactNode };

/** Hides `children` without unmounting them, so that navigation and form state survive a lock. */
export const AppLockGate = ({ appLock, children }: Props): ReactElement => {
  const { isLocked, isObscured } = useStore(appLock.store);
  const isHidden = isLocked || isObscured;

  useEffect(() => {
    const subscription = AppState.addEventListener("change", appLock.handleAppStateChange);
    return () => subscription.remove();
  }, [appLock]);

  return (
    <>
      <View
        className={`flex-1 ${isHidden ? "pointer-events-none opacity-0" : ""}`}
        collapsable={false}
        aria-hidden={isHidden}
      >
        {children}
      </View>
      {isHidden && (
        <View className="absolute inset-0 justify-center bg-background">
          {isLocked ? <LockView onUnlock={appLock.unlockApp} /> : <BrandHeader />}
        </View>
      )}
    </>
  );
};
