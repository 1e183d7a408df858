import type { UseFormReturn } from "react-hook-form";

import type { LoadForm, LoadValues } from "../../../validation";

export type LoadSectionProps = { form: UseFormReturn<LoadForm, unknown, LoadValues> };
