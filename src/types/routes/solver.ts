import type { PhotoMeasurement } from "../photoMeasurement";
import type { ProjectileChoice, ProjectileRoutes } from "./projectiles";

export type SolverRoutes = ProjectileRoutes & {
  SolverHome: undefined;
  DropTable: undefined;
  TrajectoryChart: undefined;
  RifleList: undefined;
  RifleDetail: { rifleId: string };
  RifleEditor: { rifleId: string } | undefined;
  LoadDetail: { loadId: string };
  /** Without `loadId`, the editor adds a load: a blank one, or that of `sourceChargeId`. */
  LoadEditor: {
    rifleId: string;
    loadId?: string;
    sourceChargeId?: string;
    /** Opens the group with the size, multi-BC and powder fields. */
    expandsDetails?: boolean;
    choice?: ProjectileChoice;
  };
  TargetSimulation: undefined;
  ShotDetails: undefined;
  OptionalCorrections: undefined;
  Truing: undefined;
  /** Without `offsetId`, the editor adds an offset. */
  OffsetEditor: { loadId: string; offsetId?: string };
  /** `measurement` is the result of `MeasureSightIn`. `recoveredValues` is a stored form draft. */
  SightIn: { measurement?: PhotoMeasurement; recoveredValues?: object } | undefined;
  MeasureSightIn: {
    photoName: string;
    distance: { text: string; unit: "m" | "yd" };
    measurement?: PhotoMeasurement;
  };
  Reticle: undefined;
  HitChance: undefined;
  HuntingRange: undefined;
  RangeCard: undefined;
};
