import { integer, noBias, sample } from "fast-check";
import { normal } from "jstat";

/** Standard normal values, from the seed that fast-check is configured with. */
export const createNormalSamples = (count) =>
  sample(noBias(integer({ min: 1, max: 2 ** 30 - 1 })), count).map((value) =>
    normal.inv(value / 2 ** 30, 0, 1),
  );
