import { listFaceDistances } from "../../analytics";
import { convertQuantity, formatQuantity } from "../../units";
import type { FaceDiscipline } from "../../validation";
import type { Option } from "../segmented-control/SegmentedControl";

/** The value of an option is the distance of its face in metres. */
export const listFaceOptions = (discipline: FaceDiscipline): Option<string>[] =>
  listFaceDistances(discipline).map((distance) => ({
    value: String(convertQuantity(distance, "m")),
    label: formatQuantity(distance),
  }));
