import { type ReactNode, useDeferredValue } from "react";

type Props = { children: ReactNode };

/** Mounts `children` after the first frame, in an interruptible render. For content below the fold. */
export const DeferredContent = ({ children }: Props): ReactNode =>
  useDeferredValue(true, false) && children;
