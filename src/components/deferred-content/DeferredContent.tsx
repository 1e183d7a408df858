import { type ReactNode, useDeferredValue } from "react";

type Props = {
  children: ReactNode;
  /** Read on mount only. If `false`, `children` are in the first frame. */
  isDeferred?: boolean;
  /** Shown until `children` mount. */
  fallback?: ReactNode;
};

/** Mounts `children` after the first frame, in an interruptible render. */
export const DeferredContent = ({ children, isDeferred = true, fallback }: Props): ReactNode =>
  useDeferredValue(true, !isDeferred) ? children : fallback;
