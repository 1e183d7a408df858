import type { Quantity } from "../../units";
import type { DistanceUnit } from "../../units/unitSystem";

/** From the centre of the face; positive is right and up. `score` is the device's own text. */
export type ShotMarkerShot = { xMm: number; yMm: number; score: string; isSighter: boolean };

export const SHOOTERS = ["L", "M", "R"] as const;
export type Shooter = (typeof SHOOTERS)[number];

/** The content of the row above a table of shots. */
export type StringTitle = {
  name?: string;
  /** "2026-09-12". */
  date?: string;
  /** The device's name of the face: "NRA Long Range FC". */
  face?: string;
  distance?: Quantity<DistanceUnit>;
};

export type ShotMarkerString = StringTitle & {
  /** The position of the shooter at a shared target. */
  shooter?: Shooter;
  /** The local time of the first shot: "13:53:24". */
  time?: string;
  shots: ShotMarkerShot[];
};

export type ShotMarkerFile = { strings: ShotMarkerString[] };
