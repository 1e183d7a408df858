export const projectiles = {
  bullet: {
    find: "Find your bullet",
    findDetail: "Search the name on the box",
    title: "Bullets",
    search: "Search bullets",
    searchPlaceholder: "e.g. Federal 308 150",
  },
  pellet: {
    find: "Find your pellet",
    findDetail: "Fills in weight, diameter and BC",
    title: "Pellets",
    search: "Search pellets",
    searchPlaceholder: "e.g. .177 Baracuda",
  },
  filters: { title: "Filters", none: "none", calibre: "Calibre", maker: "Maker", kind: "Kind" },
  allCalibres: "All calibres",
  allMakers: "All makers",
  allKinds: "All",
  kinds: { bullet: "Bullet", cartridge: "Ammo", pellet: "Pellet" },
  resultCount_one: "{{count, number}} result",
  resultCount_other: "{{count, number}} results",
  nearest: { title: "No exact match", detail: "nearest of that size" },
  provenance: "makers' published figures",
  oldFigure: "{{year}} figure",
  bcLabel: "{{dragModel}} BC {{bc}}",
  noMatch: {
    title: "No match",
    message:
      "Try just the calibre and weight. For unlisted ammunition, use the box. For an unlisted pellet, choose one of the same weight and shape.",
    filteredMessage: "Nothing matches with these filters.",
    clearFilters: "Clear filters",
  },
  box: {
    open: "Not listed: use the box",
    title: "Use the box",
    introduction:
      "Copy two velocities from the table on the box or the maker's site: at the muzzle, and at the longest distance it lists.",
    distance: "At distance",
    velocity: "Later velocity",
    dragModelHint: "Makers work out most tables with G1.",
    standardAir: "Worked out in standard air. Check it on a target before a long shot.",
    messages: {
      incomplete: {
        title: "No BC yet",
        message: "It shows once both velocities and the distance are filled in.",
      },
      "not-slower": {
        title: "Faster than the muzzle",
        message: "The later velocity must be the lower one. Check both figures and their units.",
      },
      "too-close": {
        title: "Too close to tell",
        message:
          "These velocities differ too little to give a BC. Use a longer distance from the table.",
      },
      "out-of-range": {
        title: "No BC fits",
        message: "No bullet or pellet slows down like that. Check the figures and their units.",
      },
    },
    use: "Use this BC",
  },
} as const;
