import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAppNavigation } from "../../../hooks";
import type { PhotoMeasurement, ScreenProps } from "../../../types";

/** Calls `onMeasure` once for each group that the `MeasureGroups` screen has changed. */
export const useReturnedMeasurements = (
  onMeasure: (groupIndex: number, measurement: PhotoMeasurement) => void,
): void => {
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<"SessionEditor">["route"]>();
  const changes = params?.measurementChanges;
  const handleMeasurement = useEffectEvent(onMeasure);

  useEffect(() => {
    if (!changes) return;
    changes.forEach((measurement, index) => measurement && handleMeasurement(index, measurement));
    navigation.setParams({ measurementChanges: undefined });
  }, [changes, navigation]);
};
