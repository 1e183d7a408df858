export const corrections = {
  title: "Corrections",
  summary: "Spin drift, jump, Coriolis, powder temperature",
  inSentence: { spinDrift: "spin drift", crosswindJump: "crosswind jump", coriolis: "Coriolis" },
  included: "Includes {{corrections}}.",
  omitted: "Switched on but left out: {{corrections}}. See Corrections.",
  scope:
    "The correction at {{distance}}. What you switch on here goes into every solution, table and chart.",
  spin: "Bullet spin",
  earth: "Earth's rotation",
  twist: "{{direction}}, 1:{{twist}}",
  powder: {
    section: "Muzzle velocity",
    title: "Powder temperature",
    enabled: "On for this load: {{velocity}} at {{temperature}}.",
    disabled: "Off for this load. Enter its change per degree and the velocity follows the air.",
  },
  descriptions: {
    spinDrift: "A slow drift the way the barrel twists.",
    crosswindJump: "A crosswind throws the shot high or low.",
    coriolis: "The earth turns during the flight.",
  },
  latitude: "Latitude",
  latitudeHint: "Minus is south.",
  azimuth: "Direction of fire",
  azimuthHint: "0 is north, 90 is east.",
  coriolisIncomplete: "Coriolis is left out until you enter the latitude and direction of fire.",
} as const;
