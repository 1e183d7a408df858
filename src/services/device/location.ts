type LocationFix = {
  latitudeDeg: number;
  longitudeDeg: number;
  /** The radius of uncertainty. It is kilometres wide under an approximate-location permission. */
  accuracyM: number | undefined;
};

/** `unavailable` is any error of the platform, such as missing Play services. */
export type LocationFailure = "denied" | "services-off" | "timeout" | "unavailable";

export type LocationResult = ({ status: "located" } & LocationFix) | { status: LocationFailure };

export type LocationProvider = {
  /**
   * Requests the foreground permission if needed, then one fix. Never rejects. Aborting `signal`
   * stops the receiver and resolves to `unavailable`.
   */
  getCurrentFix: (signal: AbortSignal) => Promise<LocationResult>;
};
