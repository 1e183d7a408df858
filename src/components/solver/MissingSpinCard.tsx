import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import { describeMissingSpin, type Profile } from "../../validation";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Notice } from "../notice/Notice";

type Props = { profile: Profile };

/** Names what the spin formulas lack, and leads to the editors that take it. */
export const MissingSpinCard = ({ profile: { rifle, load } }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isBullet = load.projectile === "bullet";

  return (
    <Card className="gap-2">
      <Notice tone={isBullet ? "wind" : "muted"} message={describeMissingSpin(rifle, load)} />
      {isBullet && !rifle.twist && (
        <Button
          variant="subtle"
          icon={Pencil}
          label={t("rifles.editRifle")}
          onPress={() => navigation.navigate("RifleEditor", { rifleId: rifle.id })}
        />
      )}
      {isBullet && !(load.diameter && load.bulletLength) && (
        <Button
          variant="subtle"
          icon={Pencil}
          label={t("rifles.editLoad")}
          onPress={() =>
            navigation.navigate("LoadEditor", {
              rifleId: rifle.id,
              loadId: load.id,
              expandsDetails: true,
            })
          }
        />
      )}
    </Card>
  );
};
