export type LogRoutes = {
  LogHome: undefined;
};
