export const logArea = "log";
