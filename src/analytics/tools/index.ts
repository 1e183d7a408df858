export const toolsArea = "tools";
