import Share from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listMarkedSessionGroups } from "../../../analytics";
import { Button } from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import { convertQuantity } from "../../../units";
import type { ShootingSession } from "../../../validation";

/** The group at `groupIndex` must have a photo measurement. */
type Props = { session: ShootingSession; groupIndex: number };

export const ShareGroupButton = ({ session, groupIndex }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", session.rifleId);
  const load = useRecord("loads", session.loadId);

  const openPicture = (): void => {
    const group = session.groups[groupIndex];
    const [{ holes, alignment }] = listMarkedSessionGroups([group]);
    navigation.navigate("GroupPicture", {
      holes,
      alignment: session.photoNames.includes(alignment.photoName) ? alignment : undefined,
      size: group.size,
      sizeMm: convertQuantity(group.size, "mm"),
      distance: group.distance,
      shotCount: group.shotCount,
      loadName: load?.name,
      detail: rifle?.name,
    });
  };

  return (
    <Button
      className="my-1"
      variant="subtle"
      icon={Share}
      label={t("photoMeasurement.picture.share")}
      accessibilityLabel={t("photoMeasurement.picture.shareGroup", { number: groupIndex + 1 })}
      onPress={openPicture}
    />
  );
};
