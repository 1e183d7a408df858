import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddPhotoButtons, Button } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { SightInCanvas } from "./SightInCanvas";
import type { GroupEntryProps } from "./sightInProps";

export const PhotoEntry = ({ form, target }: GroupEntryProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [photoNames, measurement] = useWatch({
    control: form.control,
    name: ["photoNames", "group.measurement"],
  });
  const currentPhotoName = measurement?.alignment.photoName ?? photoNames.at(-1);

  const openPhoto = (photoName: string): void =>
    navigation.navigate("MeasureSightIn", {
      photoName,
      distance: target.plan.distance,
      measurement: measurement ?? undefined,
    });

  const addPhotos = (addedNames: string[]): void => {
    form.setValue("photoNames", [...photoNames, ...addedNames]);
    openPhoto(addedNames[addedNames.length - 1]);
  };

  return (
    <>
      {measurement ? (
        <SightInCanvas
          target={target}
          impacts={measurement.impacts}
          photoAlignment={measurement.alignment}
        />
      ) : (
        <AddPhotoButtons onAdd={addPhotos} />
      )}
      {currentPhotoName !== undefined && (
        <Button
          variant="subtle"
          icon={Ruler}
          label={t(measurement ? "solver.sightIn.editMarks" : "solver.sightIn.markPhoto")}
          onPress={() => openPhoto(currentPhotoName)}
        />
      )}
    </>
  );
};
