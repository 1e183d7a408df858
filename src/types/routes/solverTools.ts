export type SolverToolsRoutes = {
  ShotDetails: undefined;
  OptionalCorrections: undefined;
  Truing: undefined;
  Reticle: undefined;
  HuntingRange: undefined;
  RangeCard: undefined;
};
