import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { DeferredContent } from "../../components";

type Props = { children: ReactNode };

/**
 * Isolates a preloaded tab from the focused one. It mounts in a render that an input can interrupt,
 * and its error reaches the app's error boundary only when it gets the focus.
 */
export const TabBoundary = ({ children }: Props): ReactElement => {
  const isFocused = useIsFocused();

  const renderFallback = ({ error }: FallbackProps): null => {
    if (isFocused) throw error;
    return null;
  };

  return (
    <ErrorBoundary fallbackRender={renderFallback}>
      <DeferredContent isDeferred={!isFocused}>{children}</DeferredContent>
    </ErrorBoundary>
  );
};
