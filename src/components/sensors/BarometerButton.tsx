import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";

import { createPressure, type SolverInput } from "../../validation";
import { SensorButton } from "./SensorButton";

type Pressure = SolverInput["pressure"];
type Props = { unit: Pressure["unit"]; onRead: (stationPressure: Pressure) => void };

export const BarometerButton = ({ unit, onRead }: Props): ReactElement => (
  <SensorButton
    sensorName="barometer"
    icon={Gauge}
    onRead={(pressureHpa) => onRead(createPressure(pressureHpa, unit))}
  />
);
