import type { BulletSpin } from "../../ballistics";
import { i18n } from "../../i18n";
import { convertQuantity } from "../../units";
import type { Load } from "./load";
import type { Rifle } from "./rifle";

type Projectile = Pick<Load, "projectile" | "diameter" | "bulletLength">;

const SPIN_FIELDS = ["twist", "diameter", "bulletLength"] as const;

/** `undefined` for a pellet, or if the twist, diameter or length is missing. */
export const createBulletSpin = (
  { twist, twistDirection }: Rifle,
  { projectile, diameter, bulletLength }: Projectile,
): BulletSpin | undefined => {
  if (projectile !== "bullet" || !twist || !diameter || !bulletLength) return undefined;
  return {
    twistMmPerTurn: convertQuantity(twist, "mm"),
    twistDirection,
    diameterMm: convertQuantity(diameter, "mm"),
    lengthMm: convertQuantity(bulletLength, "mm"),
  };
};

/** The message for arguments that `createBulletSpin` returns `undefined` for. */
export const describeMissingSpin = (
  { twist }: Rifle,
  { projectile, diameter, bulletLength }: Projectile,
): string => {
  if (projectile !== "bullet") return i18n.t("rifles.spin.bulletsOnly");

  const values = { twist, diameter, bulletLength };
  const fieldNames = SPIN_FIELDS.filter((field) => !values[field]).map((field) =>
    i18n.t(`rifles.spin.fields.${field}`),
  );
  return i18n.t("rifles.spin.missing", { fields: fieldNames.join(", ") });
};
