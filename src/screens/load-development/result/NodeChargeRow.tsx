import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  findChargeRestriction,
  findNode,
  type LoadTestRecords,
  measureMuzzleVelocity,
} from "../../../analytics";
import { Icon, ListRow } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { formatQuantity, joinSummary } from "../../../units";

/** Offers the middle charge of the node as a new load. */
export const NodeChargeRow = ({ charges, limits, rifle }: LoadTestRecords): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const charge = findNode({ charges, limits })?.charges[1];
  if (!charge || findChargeRestriction(charge, limits)) return null;

  return (
    <ListRow
      leading={<Icon icon={Crosshair} size={24} />}
      title={t("loadDevelopment.useCharge.action")}
      subtitle={joinSummary(
        [charge.weight, measureMuzzleVelocity(charge, units.velocity)].map(formatQuantity),
      )}
      detail={t("loadDevelopment.useCharge.nodeHint")}
      onPress={() =>
        navigation.navigate("LoadEditor", { rifleId: rifle.id, sourceChargeId: charge.id })
      }
    />
  );
};
