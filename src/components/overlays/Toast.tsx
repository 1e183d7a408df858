import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useOverlays } from "../../hooks";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

const DURATIONS_MS = { accent: 3000, danger: 6000 };

/**
 * Shows the message of `useOverlays().showToast` over the screen's title, which leaves the back
 * button, the main figure and the keyboard uncovered.
 */
export const Toast = (): ReactElement | null => {
  const { store } = useOverlays();
  const toast = useStore(store, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => store.setState({ toast: undefined }), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;
  return (
    <View
      role="alert"
      className="pointer-events-none absolute left-14 right-4"
      style={{ top: insets.top }}
    >
      <Card tone={toast.tone} className="min-h-12 flex-row items-center gap-2 py-1">
        <Icon icon={toast.tone === "danger" ? TriangleAlert : CircleCheck} tone={toast.tone} />
        <Text className="flex-1">{toast.message}</Text>
      </Card>
    </View>
  );
};
