export * from "./applyPickedDate";
export * from "./filterSessions";
export * from "./listMonthItems";
export { convertToLocalDateTime, getLocalDateTime, type LogRecord } from "./logRecord";
export * from "./sessionGroups";
export * from "./sortNewestFirst";
export * from "./sortVenues";
export * from "./sumRounds";
