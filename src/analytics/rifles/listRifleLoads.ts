import type { Load } from "../../validation";
import { sortByName } from "./sortByName";

export const listRifleLoads = (loads: Iterable<Load>, rifleId: string): Load[] =>
  sortByName([...loads].filter((load) => load.rifleId === rifleId));
