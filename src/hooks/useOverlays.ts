import type { LucideIcon } from "lucide-react-native";
import { createContext, type ReactNode } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useRequiredContext } from "./useRequiredContext";

export type DialogContent = {
  icon?: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** `false` for a message that asks nothing. */
  hasCancelButton?: boolean;
  isDestructive?: boolean;
};

type ToastContent = { message: string; tone: "accent" | "danger" };

type OverlayState = {
  /** The open sheets by component id, in opening order. */
  sheets: ReadonlyMap<string, ReactNode>;
  dialog?: DialogContent & { onAnswer: (isConfirmed: boolean) => void };
  toast?: ToastContent;
};

type Overlays = {
  store: StoreApi<OverlayState>;
  /** Resolves to `true` on confirmation. A dialog that is still open is cancelled. */
  showDialog: (content: DialogContent) => Promise<boolean>;
  showToast: (message: string) => void;
  showErrorToast: (message: string) => void;
};

export const createOverlays = (): Overlays => {
  const store = createStore<OverlayState>(() => ({ sheets: new Map() }));

  return {
    store,
    showDialog: (content) =>
      new Promise((resolve) => {
        store.getState().dialog?.onAnswer(false);
        const onAnswer = (isConfirmed: boolean): void => {
          store.setState({ dialog: undefined });
          resolve(isConfirmed);
        };
        store.setState({ dialog: { ...content, onAnswer } });
      }),
    showToast: (message) => store.setState({ toast: { message, tone: "accent" } }),
    showErrorToast: (message) => store.setState({ toast: { message, tone: "danger" } }),
  };
};

export const OverlaysContext = createContext<Overlays | undefined>(undefined);

export const useOverlays = (): Overlays => useRequiredContext(OverlaysContext, "OverlaysContext");
