import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, View } from "react-native";

import { Pressable } from "../pressable/Pressable";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

/** A modal layer. A press outside it, Android's back button and VoiceOver's escape dismiss it. */
export const Backdrop = ({ title, onDismiss, children }: Props): ReactElement => {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // The newest listener runs first, so subscribing only on mount dismisses the top layer.
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      className="absolute inset-0"
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      accessibilityViewIsModal
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-background/80"
        onPress={onDismiss}
      />
      {children}
    </View>
  );
};
