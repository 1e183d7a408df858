import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findGroupCentre, listGroupImpacts, type TestedCharge } from "../../../analytics";
import { ListRow } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { formatQuantity, formatTargetLength } from "../../../units";
import type { LoadSectionProps } from "./loadSectionProps";

type Props = LoadSectionProps & { testedCharge: TestedCharge };

/** Fills the zero with the distance of the test and the height of the charge's group centre. */
export const TestImpactRow = ({
  form,
  testedCharge: { charge, test },
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const centre = findGroupCentre(listGroupImpacts(charge.shots));
  if (!centre) return null;

  const height = { text: formatTargetLength(centre.y, unit), unit };
  const copyImpact = (): void => {
    form.setValue("zero.height", height, { shouldDirty: true, shouldValidate: true });
    form.setValue("zero.distance", test.distance, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <ListRow
      title={t("loadDevelopment.useCharge.copyImpact")}
      subtitle={t("loadDevelopment.useCharge.impact", {
        height: formatQuantity(height),
        distance: formatQuantity(test.distance),
      })}
      detail={t("loadDevelopment.useCharge.impactHint")}
      trailingIcon={Copy}
      onPress={copyImpact}
    />
  );
};
