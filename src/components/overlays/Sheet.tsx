import { type ReactElement, type ReactNode, useId, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlays } from "../../hooks";
import { Button } from "../button/Button";
import { Text } from "../text/Text";
import { Backdrop } from "./Backdrop";
import { SheetScrollView } from "./SheetScrollView";

type Props = {
  title: string;
  /** Replaces "Done" where closing could be mistaken for saving. */
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});

const SheetPanel = ({ title, closeLabel, onClose, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Backdrop title={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View
          className="shrink border-t-2 border-accent bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-3 px-4 py-3">
            <Text
              role="heading"
              variant="subtitle"
              tone="accent"
              maxFontSizeMultiplier={1}
              className="flex-1 uppercase"
            >
              {title}
            </Text>
            <Button className="min-w-16" label={closeLabel ?? t("common.done")} onPress={onClose} />
          </View>
          <SheetScrollView>{children}</SheetScrollView>
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
};

/**
 * A bottom sheet, open while it is mounted. `OverlayHost` renders it, so `children` have no
 * navigation context and receive new props one commit late. A text field in a sheet therefore
 * reads its value inside the sheet: from a hook, from local state or from a form's `control`.
 */
export const Sheet = (props: Props): null => {
  const id = useId();
  const { store } = useOverlays();

  useLayoutEffect(() => {
    store.setState(({ sheets }) => ({
      sheets: new Map(sheets).set(id, <SheetPanel {...props} />),
    }));
  }, [id, props, store]);

  useLayoutEffect(
    () => () =>
      store.setState(({ sheets }) => ({
        sheets: new Map([...sheets].filter(([sheetId]) => sheetId !== id)),
      })),
    [id, store],
  );

  return null;
};
