import { useIsFocused } from "@react-navigation/native";
import { memo, type ReactElement } from "react";

type Props = { children: ReactElement };

const RetainedContent = memo(
  function RetainedContent({ children }: Props & { isFocused: boolean }): ReactElement {
    return children;
  },
  (_previousProps, { isFocused }) => !isFocused,
);

/**
 * Passes new props to `children` only while the screen has the focus. `freezeOnBlur` spares the
 * screen directly under the focused one, which would render on every keystroke of a recording.
 */
export const FocusedRenderBoundary = ({ children }: Props): ReactElement => (
  <RetainedContent isFocused={useIsFocused()}>{children}</RetainedContent>
);
