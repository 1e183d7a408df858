import type { ReactElement } from "react";

import { useSolverDraft } from "../../hooks";
import { parseDirectionDeg } from "../../validation";
import { WindClockDial } from "../wind-clock/WindClockDial";

/** Sets the solver's wind direction. */
export const WindDirectionDial = (): ReactElement => {
  const { draft, updateDraft } = useSolverDraft();

  return (
    <WindClockDial
      directionDeg={parseDirectionDeg(draft.windDirection) ?? 0}
      onChange={(directionDeg) =>
        updateDraft({ windDirection: { text: String(directionDeg), unit: "°" } })
      }
    />
  );
};
