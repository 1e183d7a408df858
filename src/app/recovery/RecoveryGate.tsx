import type { ReactNode } from "react";

export const RecoveryGate = ({ children }: { children: ReactNode }): ReactNode => children;
