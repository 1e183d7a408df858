import type { TruingParameter } from "../../ballistics";
import { listActiveBcBands, type Load, selectBcSource } from "../../validation";

/** Replaces the BC in use: the BC, the pellet BC or that of every band. */
const replaceActiveBcs = (load: Load, bcs: readonly string[]): Load => {
  const source = selectBcSource(load);
  return source === "bcBands"
    ? { ...load, bcBands: load.bcBands.map((band, index) => ({ ...band, bc: bcs[index] })) }
    : { ...load, [source]: bcs[0] };
};

/** A second truing keeps the measured velocity of the first. */
export const setTruedVelocity = (load: Load, trued: Load["muzzleVelocity"]): Load => ({
  ...load,
  muzzleVelocity: trued,
  velocityTruing: { measured: load.velocityTruing?.measured ?? load.muzzleVelocity, trued },
});

/** `truedBcs` has one entry for each active band. A second truing keeps the first's measured BCs. */
export const setTruedBcs = (load: Load, truedBcs: readonly string[]): Load => ({
  ...replaceActiveBcs(load, truedBcs),
  bcTruing: {
    dragModel: load.dragModel,
    bands: listActiveBcBands(load).map(({ bc }, index) => ({
      measured: load.bcTruing?.bands[index].measured ?? bc,
      trued: truedBcs[index],
    })),
  },
});

/** `load` with the measured value of `parameter`, or `undefined` if that is not trued. */
export const revertTruing = (load: Load, parameter: TruingParameter): Load | undefined => {
  const { velocityTruing, bcTruing } = load;
  if (parameter === "velocity") {
    return (
      velocityTruing && {
        ...load,
        muzzleVelocity: velocityTruing.measured,
        velocityTruing: undefined,
      }
    );
  }
  const measuredBcs = bcTruing?.bands.map((band) => band.measured);
  return measuredBcs && { ...replaceActiveBcs(load, measuredBcs), bcTruing: undefined };
};
