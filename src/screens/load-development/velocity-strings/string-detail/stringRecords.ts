import type { Load, VelocityString } from "../../../../validation";

export type StringRecords = { velocityString: VelocityString; load: Load };
