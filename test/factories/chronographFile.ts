import { parseChronographFile } from "../../src/services/chronograph";

export const GARMIN_HEADER = "#,Speed (FPS),Δ Avg (FPS),KE (FT-LB),Time,Shot Notes";

export const encodeLines = (lines: string[]): Uint8Array =>
  new TextEncoder().encode(lines.join("\n"));

export const parseLines = async (...lines: string[]) =>
  (await parseChronographFile(encodeLines(lines))).series;

export const parseVelocities = async (...lines: string[]) =>
  (await parseLines(...lines)).flatMap((series) => series.velocities);
