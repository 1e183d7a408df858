import type { Coordinates } from "../../../validation";

/** "51.3105, -0.6572", the form that map apps and the coordinate fields accept. */
export const formatCoordinates = ({ latitude, longitude }: Coordinates): string =>
  `${latitude}, ${longitude}`;
