import { hasVelocityUnit } from "../velocityUnit";

// The patterns match the result of `normaliseLabel`, in English and Western European languages.

const createWordPattern = (...alternatives: string[]): RegExp =>
  new RegExp(`\\b(${alternatives.join("|")})\\b`);

/** From the most certain name of a charge to the least. */
const CHARGE_PATTERNS = [
  createWordPattern("\\w*charge\\w*|chg|\\w*ladung\\w*|carga|carica|dose|lading|ladd?ning|panos"),
  createWordPattern("powder\\w*|propellant|pulver\\w*|poudre|polvora|polvere|krui?tt?"),
  createWordPattern("load\\w*|laborierung"),
  createWordPattern("grs?|gr?ns?|grains?"),
  createWordPattern("weight|wt|mass|gewicht|menge|poids|peso"),
];
const POWDER_PATTERN = CHARGE_PATTERNS[1];
const OTHER_WEIGHT_PATTERN = createWordPattern("bullet|proj\\w*|pellet|geschoss\\w*|case|brass");
const VARIANT_PATTERN = createWordPattern(
  "variant|primer|lot|batch|pellet|ammo|ammunition|seating|depth|c?oal|cbto|jump|setztiefe",
);

const VELOCITY_PATTERN = createWordPattern(
  "v|vo|mv|vel|velo|\\w*veloci\\w+|speeds?|chrono\\w*|readings?",
  "\\w*geschw\\w*|tempo|vitesses?|snelheid|hastighe[td]|nopeus",
);
const SHOT_WORDS = "s|shot|round|rd|r|test|schuss|messung|tir|coup|disparo|tiro|colpo|schot|skott";
/** "1", "shot 1", "shot no 1" and "1 st shot". */
const NUMBERED_SHOT_PATTERN = new RegExp(
  `^((${SHOT_WORDS}) )?(n[or] )?\\d{1,2}( (st|nd|rd|th))?( (${SHOT_WORDS}))?$`,
);
const STATISTIC_PATTERN = createWordPattern(
  "av|ave|avg|average|mean|median|sd|es|std|stde?v|dev|deviation|spread",
  "mittel\\w*|\\w*schnitt|\\w*abweichung|moyenne|media|promedio",
);
const EXTREME_PATTERN = createWordPattern("min|minimum|max|maximum|high|highest|low|lowest|total");
const OTHER_VELOCITY_PATTERN = createWordPattern(
  "delta|diff\\w*|gain|change|increase|wind|book|published|expected|predicted|estimated|target",
);

/** Lower-case words and numbers, separated by spaces: "MuzzleVel_1 (m/s)" is "muzzle vel 1 m/s". */
export const normaliseLabel = (label: string): string =>
  label
    .replace(/[Δ∆]/g, " delta ")
    .replace(/[Øø⌀]/g, " mean ")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .match(/[a-z/]+|\d+/g)
    ?.join(" ") ?? "";

/** 0 unless `label` can name a charge. Each pattern outweighs all of those after it. */
export const scoreChargeLabel = (label: string): number =>
  OTHER_WEIGHT_PATTERN.test(label)
    ? 0
    : CHARGE_PATTERNS.reduce((score, pattern) => 2 * score + Number(pattern.test(label)), 0);

export const isPowderLabel = (label: string): boolean => POWDER_PATTERN.test(label);

/** The label of the velocities of single shots: "velocity", "fps", "v 1" or "shot 1". */
export const isReadingLabel = (label: string): boolean =>
  (VELOCITY_PATTERN.test(label) || hasVelocityUnit(label) || NUMBERED_SHOT_PATTERN.test(label)) &&
  ![STATISTIC_PATTERN, EXTREME_PATTERN, OTHER_VELOCITY_PATTERN, /\d{3}/].some((pattern) =>
    pattern.test(label),
  );

/** The label of what distinguishes one series from the next: a charge or a variant. */
export const isKeyLabel = (label: string): boolean =>
  !/^\d/.test(label) &&
  (scoreChargeLabel(label) > 0 || VARIANT_PATTERN.test(label)) &&
  !isReadingLabel(label);

export const isStatisticLabel = (label: string): boolean => STATISTIC_PATTERN.test(label);

export const isExtremeLabel = (label: string): boolean => EXTREME_PATTERN.test(label);
