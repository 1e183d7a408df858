import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SheetRow } from "../../../components";
import { joinSummary } from "../../../units";
import type { Reticle, Rifle } from "../../../validation";
import { ReticleFields } from "./ReticleFields";

type Props = { rifle: Rifle; reticle: Reticle };

/** Shows the rifle's reticle, and opens a sheet that edits it. */
export const ReticleCard = ({ rifle, reticle }: Props): ReactElement => {
  const { t } = useTranslation();
  const { unit, focalPlane, calibratedMagnification: magnification } = reticle;
  const title = t("solver.reticle.scope");
  const detail = joinSummary([
    unit,
    t(`solver.reticle.focalPlanes.${focalPlane}`),
    focalPlane === "second" && magnification && t("solver.reticle.trueAt", { magnification }),
  ]);

  return (
    <SheetRow
      variant="hairline"
      title={title}
      detail={detail}
      accessibilityLabel={`${title}: ${rifle.name}, ${detail}`}
      sheetTitle={title}
      renderSheet={() => <ReticleFields rifle={rifle} reticle={reticle} />}
    />
  );
};
