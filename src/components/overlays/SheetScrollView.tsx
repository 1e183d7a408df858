import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** Space under the focused input, for its hint or error. */
const FIELD_CLEARANCE = 48;

type Props = { children: ReactNode };

/** Keeps the focused input in view when the keyboard shortens the sheet. */
export const SheetScrollView = ({ children }: Props): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;

      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top + height + FIELD_CLEARANCE - viewportHeight.current),
          }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} className="gap-3 px-4 pb-4">
        {children}
      </View>
    </ScrollView>
  );
};
