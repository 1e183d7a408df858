import type { LucideIcon } from "lucide-react-native";
import Cloud from "lucide-react-native/icons/cloud";
import Gauge from "lucide-react-native/icons/gauge";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import Ruler from "lucide-react-native/icons/ruler";
import Thermometer from "lucide-react-native/icons/thermometer";
import TriangleRight from "lucide-react-native/icons/triangle-right";
import Weight from "lucide-react-native/icons/weight";
import Zap from "lucide-react-native/icons/zap";

import type { ConverterId } from "../../../types";
import type { Quantity } from "../../../units";
import type { ConverterUnit } from "../../../validation";

export const CONVERTER_ICONS: Record<ConverterId, LucideIcon> = {
  distance: MoveHorizontal,
  length: Ruler,
  mass: Weight,
  velocity: Gauge,
  energy: Zap,
  angle: TriangleRight,
  pressure: Cloud,
  temperature: Thermometer,
};

const listQuantities = (unit: ConverterUnit, values: number[]): Quantity<ConverterUnit>[] =>
  values.map((value) => ({ text: String(value), unit }));

/** A converter opens on the first of its values. */
export const COMMON_VALUES: Record<ConverterId, Quantity<ConverterUnit>[]> = {
  distance: [...listQuantities("yd", [100, 300, 600, 1000]), ...listQuantities("m", [100, 300])],
  length: listQuantities("in", [1, 0.338, 0.308, 0.264, 0.224, 0.177]),
  mass: listQuantities("gr", [1, 40, 55, 140, 155, 175]),
  velocity: listQuantities("fps", [800, 1050, 2600, 2800, 3000]),
  energy: listQuantities("ft·lbf", [6, 12, 100, 1000, 1700]),
  angle: [...listQuantities("MOA", [1, 0.5, 0.25, 0.125]), ...listQuantities("MIL", [1, 0.1])],
  pressure: listQuantities("hPa", [1013.25, 1000, 950, 900, 850]),
  temperature: listQuantities("°C", [15, 30, 20, 10, 0, -10]),
};
