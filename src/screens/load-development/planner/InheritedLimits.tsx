import type { ReactElement } from "react";

import { InheritedLimit } from "./InheritedLimit";
import { type PlanLimitsProps, usePlanLimits } from "./usePlanLimits";

/** The limits that other tests of the load and powder set for the plan. */
export const InheritedLimits = (props: PlanLimitsProps): ReactElement => {
  const { pressure, maximum } = usePlanLimits(props);

  return (
    <>
      {pressure && <InheritedLimit {...pressure} kind="pressure" />}
      {maximum?.sourceTest && <InheritedLimit {...maximum} kind="maximum" />}
    </>
  );
};
