/** Maps a query term to the term that the articles use for the same subject. */
export const SEARCH_SYNONYMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    airgun: "pellet",
    caliber: "diameter",
    calibre: "diameter",
    center: "centre",
    color: "theme",
    colour: "theme",
    gps: "location",
    gun: "rifle",
    holdover: "reticle",
    kestrel: "weather",
    meters: "metres",
    mils: "mil",
    password: "passcode",
    pin: "passcode",
  }),
);
