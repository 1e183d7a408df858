import { listFaceDistances } from "../../analytics";
import { i18n } from "../../i18n";
import { convertQuantity, formatQuantity } from "../../units";
import { FACE_DISCIPLINES, type FaceDiscipline } from "../../validation";
import type { Option } from "../segmented-control/SegmentedControl";

export const listDisciplineOptions = (): Option<FaceDiscipline>[] =>
  FACE_DISCIPLINES.map((value) => ({ value, label: i18n.t(`tools.target.disciplines.${value}`) }));

/** The value of an option is the distance of its face in metres. */
export const listFaceOptions = (discipline: FaceDiscipline): Option<string>[] =>
  listFaceDistances(discipline).map((distance) => ({
    value: String(convertQuantity(distance, "m")),
    label: formatQuantity(distance),
  }));
