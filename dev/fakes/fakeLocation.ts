export const createFakeLocation = (failure: string | undefined): object => ({ failure });
