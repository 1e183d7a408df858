import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useOverlays } from "../../hooks";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

type Props = { children: ReactNode };

/**
 * Draws sheets, the dialog and the toast over `children`. They are views, not a native `Modal`,
 * because iOS cannot present the camera while a `Modal` is closing.
 */
export const OverlayHost = ({ children }: Props): ReactElement => {
  const { store } = useOverlays();
  const sheets = useStore(store, (state) => state.sheets);
  const dialog = useStore(store, (state) => state.dialog);

  return (
    <>
      <View className="flex-1">
        <View
          className="flex-1"
          collapsable={false}
          aria-hidden={sheets.size > 0 || dialog !== undefined}
        >
          {children}
        </View>
        {[...sheets].map(([id, sheet], index) => (
          <View
            key={id}
            className="absolute inset-0"
            collapsable={false}
            aria-hidden={index < sheets.size - 1 || dialog !== undefined}
          >
            {sheet}
          </View>
        ))}
        {dialog && <Dialog {...dialog} />}
      </View>
      <Toast />
    </>
  );
};
