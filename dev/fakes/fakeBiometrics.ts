export const createFakeBiometrics = (failure: string | undefined): object => ({ failure });
