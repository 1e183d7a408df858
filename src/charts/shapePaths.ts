import type { ChartPoint } from "./createChartGeometry";

export const formatCirclePath = ({ x, y }: ChartPoint, radius: number): string => {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
};

export const formatRectanglePath = (centre: ChartPoint, width: number, height = width): string =>
  `M${centre.x - width / 2} ${centre.y - height / 2}h${width}v${height}h${-width}z`;
