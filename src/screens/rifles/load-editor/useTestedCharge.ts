import { findLastZero, type TestedCharge } from "../../../analytics";
import { useRecord, useRecords } from "../../../hooks";
import { hasWeight } from "../../../validation";

export const useTestedCharge = (chargeId: string | undefined): TestedCharge | undefined => {
  const charge = useRecord("chargeResults", chargeId);
  const test = useRecord("loadTests", charge?.testId);
  const load = useRecord("loads", test?.loadId);
  const zeros = useRecords("zeros");

  if (!charge || !hasWeight(charge) || !test || !load) return undefined;
  return { charge, test, load, zero: findLastZero(zeros.values(), load.id) };
};
