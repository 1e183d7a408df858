import type { UseFormReturn } from "react-hook-form";

import type { SessionForm, SessionValues } from "../../../validation";

export type SessionSectionProps = { form: UseFormReturn<SessionForm, unknown, SessionValues> };
