export const DataSection = (): null => null;
