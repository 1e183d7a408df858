import type { Control } from "react-hook-form";

import type { PlanForm, PlanValues } from "../../../validation";

export type PlanControlProps = { control: Control<PlanForm, unknown, PlanValues> };
