import { i18n } from "../../../i18n";
import { formatQuantity, type Quantity } from "../../../units";

/** Signed: positive is above and to the right of the aim point. */
type Position = { vertical: Quantity; horizontal?: Quantity };

const SIDES = { vertical: ["low", "high"], horizontal: ["left", "right"] } as const;

/**
 * Where shots land: "0.3 MIL low, 0.2 right", or `undefined` on the aim point. A position has its
 * side as a word after the figure. The initials U, D, L and R are for corrections only.
 */
export const describePosition = (position: Position): string | undefined => {
  const parts = (["vertical", "horizontal"] as const).flatMap((axis) => {
    const quantity = position[axis];
    if (!quantity || Number(quantity.text) === 0) return [];

    const [negativeSide, positiveSide] = SIDES[axis];
    const side = Number(quantity.text) < 0 ? negativeSide : positiveSide;
    return { side, text: quantity.text.replace("-", ""), unit: quantity.unit };
  });
  if (parts.length === 0) return undefined;

  return parts
    .map(({ side, ...size }, index) => {
      const isUnitRepeated = index > 0 && size.unit === parts[0].unit;
      return i18n.t(`solver.offsets.positions.${side}`, {
        size: isUnitRepeated ? size.text : formatQuantity(size),
      });
    })
    .join(", ");
};
