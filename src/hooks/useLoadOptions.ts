import { listRifleLoads, sortByName } from "../analytics";
import { joinSummary } from "../units";
import { useRecords } from "./useDatabase";

/** The options of a select field: every load, labelled with its rifle. */
export const useLoadOptions = (): { value: string; label: string }[] => {
  const loads = useRecords("loads");
  return sortByName(useRecords("rifles").values()).flatMap((rifle) =>
    listRifleLoads(loads.values(), rifle.id).map((load) => ({
      value: load.id,
      label: joinSummary([rifle.name, load.name]),
    })),
  );
};
