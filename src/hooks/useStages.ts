import { sortByName } from "../analytics";
import type { Stage } from "../validation";
import { useRecords } from "./useDatabase";

/** The stages of the venue of `venueId`, or all stages without one, sorted by name. */
export const useStages = (venueId: string | undefined): Stage[] => {
  const stages = [...useRecords("stages").values()];
  return sortByName(stages.filter((stage) => venueId === undefined || stage.venueId === venueId));
};
