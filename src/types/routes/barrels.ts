export type BarrelRoutes = {
  /** Without `barrelId`, it shows the current barrel. */
  BarrelDetail: { rifleId: string; barrelId?: string };
  /** Without `barrelId`, the editor adds a barrel. */
  BarrelEditor: { rifleId: string; barrelId?: string };
  CleaningEditor: { cleaningId: string };
};
