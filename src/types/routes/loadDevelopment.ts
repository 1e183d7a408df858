export type LoadDevelopmentRoutes = {
  LoadTestList: undefined;
  PhotoViewer: { photoNames: readonly string[]; initialIndex: number };
};
