export const deviceBiometrics = {};
