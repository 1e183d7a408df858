export const chronograph = {} as const;
