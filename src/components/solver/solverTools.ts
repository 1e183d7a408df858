import Crosshair from "lucide-react-native/icons/crosshair";
import Focus from "lucide-react-native/icons/focus";
import IdCard from "lucide-react-native/icons/id-card";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import ListTree from "lucide-react-native/icons/list-tree";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Orbit from "lucide-react-native/icons/orbit";
import PawPrint from "lucide-react-native/icons/paw-print";
import Percent from "lucide-react-native/icons/percent";

export const SOLVER_TOOL_GROUPS = ["shooting", "analysis", "calibration"] as const;

/** Listed under "All" and on the Tools tab, with `solver.<name>.title` and `.summary`. */
export const SOLVER_TOOLS = [
  { group: "shooting", name: "sightIn", routeName: "SightIn", icon: Crosshair },
  { group: "shooting", name: "rangeCard", routeName: "RangeCard", icon: IdCard },
  { group: "shooting", name: "reticle", routeName: "Reticle", icon: LocateFixed },
  { group: "shooting", name: "stages", routeName: "StageList", icon: ListOrdered },
  { group: "analysis", name: "shotDetails", routeName: "ShotDetails", icon: ListTree },
  { group: "analysis", name: "hitChance", routeName: "HitChance", icon: Percent },
  { group: "analysis", name: "huntingRange", routeName: "HuntingRange", icon: PawPrint },
  { group: "calibration", name: "truing", routeName: "Truing", icon: Focus },
  { group: "calibration", name: "corrections", routeName: "OptionalCorrections", icon: Orbit },
] as const;

export type SolverToolRouteName = (typeof SOLVER_TOOLS)[number]["routeName"];
