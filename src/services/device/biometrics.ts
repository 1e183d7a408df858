/** `no-passcode`: the device has no screen lock, so it cannot identify its owner. */
export type AuthenticationResult = "authenticated" | "cancelled" | "failed" | "no-passcode";

export type Biometrics = {
  /** Shows the system prompt, with the device passcode as fallback. Never rejects. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
};
