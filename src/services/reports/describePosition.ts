import { i18n } from "../../i18n";
import { formatQuantity, type Quantity } from "../../units";

// A position has its side as a word after the figure. The initials U, D, L and R, which come
// before the figure, are for corrections only.

/** Signed: positive is above and to the right of the aim point. */
export type Position = { vertical?: Quantity; horizontal?: Quantity };

type PositionPart = { side: "high" | "low" | "left" | "right"; size: Quantity };

const SIDES = { vertical: ["low", "high"], horizontal: ["left", "right"] } as const;

/** One part for each axis that is not 0. */
const listParts = (position: Position): PositionPart[] =>
  (["vertical", "horizontal"] as const).flatMap((axis) => {
    const quantity = position[axis];
    if (!quantity || Number(quantity.text) === 0) return [];

    const [negativeSide, positiveSide] = SIDES[axis];
    return {
      side: Number(quantity.text) < 0 ? negativeSide : positiveSide,
      size: { ...quantity, text: quantity.text.replace("-", "") },
    };
  });

const formatPart = ({ side, size }: PositionPart, hasUnit: boolean): string =>
  i18n.t(`solver.offsets.positions.${side}`, { size: hasUnit ? formatQuantity(size) : size.text });

/** `["5 high", "3 right"]`, without units. Empty on the aim point. */
export const listPositionTexts = (position: Position): string[] =>
  listParts(position).map((part) => formatPart(part, false));

/** "0.3 MIL low, 0.2 right", or `undefined` on the aim point. */
export const describePosition = (position: Position): string | undefined => {
  const parts = listParts(position);
  if (parts.length === 0) return undefined;

  return parts
    .map((part, index) => formatPart(part, index === 0 || part.size.unit !== parts[0].size.unit))
    .join(", ");
};
