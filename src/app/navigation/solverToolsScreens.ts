import { HuntingRangeScreen } from "../../screens/solver/hunting-range/HuntingRangeScreen";
import { OptionalCorrectionsScreen } from "../../screens/solver/optional-corrections/OptionalCorrectionsScreen";
import { RangeCardScreen } from "../../screens/solver/range-card/RangeCardScreen";
import { ReticleScreen } from "../../screens/solver/reticle/ReticleScreen";
import { ShotDetailsScreen } from "../../screens/solver/shot-details/ShotDetailsScreen";
import { TruingScreen } from "../../screens/solver/truing/TruingScreen";
import type { SolverToolsRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const SOLVER_TOOLS_SCREENS: ScreenTable<SolverToolsRoutes> = {
  ShotDetails: { component: ShotDetailsScreen },
  OptionalCorrections: { component: OptionalCorrectionsScreen },
  Truing: { component: TruingScreen, hidesTabBar: true },
  Reticle: { component: ReticleScreen },
  HuntingRange: { component: HuntingRangeScreen },
  RangeCard: { component: RangeCardScreen },
};
