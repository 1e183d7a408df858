export const PROJECTILE_KINDS = ["bullet", "cartridge", "rimfire", "pellet"] as const;

/** The `sourceYear` of all but the oldest rows. */
export const LIBRARY_YEAR = 2026;

/** A maker's published figures. Those that a load copies keep their printed digits. */
export type Projectile = {
  id: string;
  kind: (typeof PROJECTILE_KINDS)[number];
  maker: string;
  productLine: string;
  productNumber?: string;
  cartridge?: string;
  diameterIn: string;
  weightGr: string;
  lengthIn?: string;
  /** The G7 BC if one is published, otherwise the G1 BC. */
  bc: string;
  dragModel: "G1" | "G7";
  /** Only with G1. */
  bcBands: { minimumVelocityFps: string; bc: string }[];
  muzzleVelocityFps?: number;
  barrelLengthIn?: number;
  /** The year in which the figures were transcribed. */
  sourceYear: number;
};

/** The cells of a row of projectiles.json. An empty cell is unknown. */
export const PROJECTILE_COLUMNS = [
  "id",
  "kind",
  "maker",
  "product_line",
  "product_number",
  "cartridge",
  "diameter_in",
  "weight_gr",
  "length_in",
  "g1_bc",
  "g7_bc",
  "g1_bands",
  "muzzle_velocity_fps",
  "barrel_length_in",
  "source_year",
] as const;

/** `text` lists `minimum fps:BC` pairs. */
const parseBands = (text: string): Projectile["bcBands"] =>
  text.split(" ").map((pair) => {
    const [minimumVelocityFps, bc] = pair.split(":");
    return { minimumVelocityFps, bc };
  });

export const parseProjectile = ([
  id,
  kind,
  maker,
  productLine,
  productNumber,
  cartridge,
  diameterIn,
  weightGr,
  lengthIn,
  g1Bc,
  g7Bc,
  g1Bands,
  muzzleVelocityFps,
  barrelLengthIn,
  sourceYear,
]: readonly string[]): Projectile => ({
  id,
  kind: kind as Projectile["kind"],
  maker,
  // The source appends " #" and the product number to lines that are otherwise equal.
  productLine: productLine.split(" #")[0],
  productNumber: productNumber || undefined,
  cartridge: cartridge || undefined,
  diameterIn,
  weightGr,
  lengthIn: lengthIn || undefined,
  bc: g7Bc || g1Bc,
  dragModel: g7Bc ? "G7" : "G1",
  bcBands: g1Bands && !g7Bc ? parseBands(g1Bands) : [],
  muzzleVelocityFps: Number(muzzleVelocityFps) || undefined,
  barrelLengthIn: Number(barrelLengthIn) || undefined,
  sourceYear: Number(sourceYear),
});
