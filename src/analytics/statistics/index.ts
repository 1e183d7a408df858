export const statisticsArea = "statistics";
