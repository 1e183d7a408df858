import { useServices } from "./useServices";

/** The units do not tell the paper: British shooters measure in inches on A4. */
export const useRegionalPaper = (): "a4" | "letter" =>
  useServices().locale.getRegionalUnits().measurementSystem === "us" ? "letter" : "a4";
