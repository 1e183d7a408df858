export const loaddevelopmentArea = "load-development";
