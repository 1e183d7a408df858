import type { UseFormReturn } from "react-hook-form";

import type { RifleForm, RifleValues } from "../../../validation";

export type RifleSectionProps = { form: UseFormReturn<RifleForm, unknown, RifleValues> };
