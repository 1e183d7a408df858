type Calibre = {
  label: string;
  maximumDiameterIn: number;
  /** The numbers by which shooters name it, in inches without the point or in millimetres, and pellet head sizes. */
  names: string[];
};

/** Ascending. Each holds the diameters above the previous one's maximum. */
export const CALIBRES: readonly Calibre[] = [
  { label: ".172 · 17 cal", maximumDiameterIn: 0.172, names: ["17", "4.4"] },
  {
    label: ".177 · 4.5 mm",
    maximumDiameterIn: 0.178,
    names: ["177", "17", "4.5", "4.50", "4.51", "4.52"],
  },
  { label: ".204 · 20 cal", maximumDiameterIn: 0.204, names: ["20", "5"] },
  {
    label: ".217 · 5.5 mm",
    maximumDiameterIn: 0.219,
    names: ["22", "5.5", "5.50", "5.51", "5.52", "5.53", "5.54", "5.55"],
  },
  { label: ".224 · 22 cal", maximumDiameterIn: 0.228, names: ["22", "5.56", "5.6", "5.7"] },
  { label: ".243 · 6 mm", maximumDiameterIn: 0.243, names: ["243", "24", "6"] },
  { label: ".250 · 6.35 mm", maximumDiameterIn: 0.253, names: ["25", "6.35"] },
  { label: ".257 · 25 cal", maximumDiameterIn: 0.257, names: ["25"] },
  { label: ".264 · 6.5 mm", maximumDiameterIn: 0.267, names: ["26", "6.5"] },
  { label: ".277 · 6.8 mm", maximumDiameterIn: 0.277, names: ["270", "27", "6.8"] },
  { label: ".284 · 7 mm", maximumDiameterIn: 0.287, names: ["28", "7"] },
  { label: ".308 · 30 cal", maximumDiameterIn: 0.308, names: ["30", "7.62", "7.82"] },
  { label: ".311 · 303", maximumDiameterIn: 0.313, names: ["303", "31", "7.65", "7.7"] },
  { label: ".323 · 8 mm", maximumDiameterIn: 0.323, names: ["32", "7.92", "8"] },
  { label: ".338 · 8.6 mm", maximumDiameterIn: 0.338, names: ["33", "8.5", "8.6"] },
  { label: ".358 · 35 cal", maximumDiameterIn: 0.358, names: ["35", "9"] },
  { label: ".366 · 9.3 mm", maximumDiameterIn: 0.367, names: ["9.3"] },
  { label: ".375 · 9.5 mm", maximumDiameterIn: 0.378, names: ["9.5"] },
  { label: ".408 · 40 cal", maximumDiameterIn: 0.412, names: ["40"] },
  { label: ".416 · 10.6 mm", maximumDiameterIn: 0.416, names: ["10.6"] },
  { label: ".423 to .440", maximumDiameterIn: 0.44, names: ["44"] },
  { label: ".458 · 45 cal", maximumDiameterIn: 0.458, names: ["45"] },
  { label: ".468 to .488", maximumDiameterIn: 0.488, names: ["470"] },
  { label: ".510 · 50 cal", maximumDiameterIn: 0.51, names: ["50", "12.7"] },
  { label: ".525 to .700", maximumDiameterIn: 0.7, names: [] },
];

export const getCalibre = (diameterIn: string): Calibre =>
  CALIBRES.find((calibre) => Number(diameterIn) <= calibre.maximumDiameterIn) ??
  CALIBRES[CALIBRES.length - 1];
