export type StageRoutes = {
  /** With `venueId`, only the stages of that venue. */
  StageList: { venueId: string } | undefined;
  StageCard: { stageId: string };
  /** Without `stageId`, the editor adds a stage, at the venue of `venueId` if there is one. */
  StageEditor: { stageId?: string; venueId?: string };
};
