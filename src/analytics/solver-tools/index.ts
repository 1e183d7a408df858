export const solvertoolsArea = "solver-tools";
