import { sort } from "d3-array";
import { getDistance } from "geolib";

import type { Coordinates, Venue } from "../../validation";
import { sortByName } from "../rifles";

/** `distanceM` is the great-circle distance from the user. */
export type ListedVenue = { venue: Venue; distanceM?: number };

const convertToDegrees = ({ latitude, longitude }: Coordinates) => ({
  latitude: Number(latitude),
  longitude: Number(longitude),
});

/** By name or, given an `origin`, nearest first with the venues without coordinates last. */
export const sortVenues = (venues: Iterable<Venue>, origin?: Coordinates): ListedVenue[] => {
  const listedVenues = sortByName(venues).map((venue) => ({
    venue,
    distanceM:
      origin &&
      venue.coordinates &&
      getDistance(convertToDegrees(origin), convertToDegrees(venue.coordinates)),
  }));
  return sort(listedVenues, ({ distanceM }) => distanceM ?? Infinity);
};
