import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listMarkedSessionGroups, summariseSessionGroup } from "../../../analytics";
import { AimCorrection, MeasurePhotoButton } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { DISTANCE_RULE, parseQuantityField } from "../../../validation";
import { useClickValue } from "../useClickValue";
import type { SessionSectionProps } from "./sessionSectionProps";

type Props = SessionSectionProps & {
  index: number;
  onAddPhotos: (photoNames: string[]) => void;
};

/** The button that measures a group on a photo and, once it is measured, its aim correction. */
export const GroupMeasurement = ({ form, index, onAddPhotos }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [photoNames, rifleId, group] = useWatch({
    control: form.control,
    name: ["photoNames", "rifleId", `groups.${index}`],
  });
  const markedGroups = useWatch({
    control: form.control,
    name: "groups",
    compute: listMarkedSessionGroups,
  });
  const clickValue = useClickValue(rifleId);
  // `group` is undefined in the render between the removal of the last row and its unmounting.
  const photoMeasurement = group?.photoMeasurement;

  const openPhoto = (photoName: string): void =>
    navigation.navigate("MeasureGroups", {
      groups: form.getValues("groups").map(summariseSessionGroup),
      rifleId,
      photoName,
      initialGroupIndex: index,
    });

  return (
    <>
      {photoMeasurement && (
        <AimCorrection
          impacts={photoMeasurement.impacts}
          distance={parseQuantityField(group.distance, DISTANCE_RULE).value}
          clickValue={clickValue}
        />
      )}
      <MeasurePhotoButton
        photos={photoNames.map((photoName) => ({
          photoName,
          isMeasured: photoName === photoMeasurement?.alignment.photoName,
        }))}
        markedGroups={markedGroups}
        accessibilityLabel={t("photoMeasurement.openForGroup", { number: index + 1 })}
        onAdd={(addedNames) => {
          onAddPhotos(addedNames);
          return true;
        }}
        onSelect={openPhoto}
      />
    </>
  );
};
