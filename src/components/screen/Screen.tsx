import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionFooter } from "./ActionFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

/** Space between the keyboard and the focused field, for the footer and the field's error. */
const KEYBOARD_CLEARANCE = 130;
const SCROLL_CONTENT_STYLE: ViewStyle = { flexGrow: 1 };

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** The children of a row; give each button `className="flex-1"`. */
  footer?: ReactNode;
  /** `false` for a screen that holds its own list. */
  isScrollable?: boolean;
};

export const Screen = ({
  title,
  helpArticleId,
  children,
  footer,
  isScrollable = true,
}: Props): ReactElement => {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScreenHeader title={title} helpArticleId={helpArticleId} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCROLL_CONTENT_STYLE}
        >
          <View className="grow gap-3 px-4 pb-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1 gap-3 px-4">{children}</View>
      )}
      {footer && <ActionFooter>{footer}</ActionFooter>}
    </View>
  );
};
