export const solverTools = {} as const;
