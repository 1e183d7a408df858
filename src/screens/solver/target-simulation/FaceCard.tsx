import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SheetRow } from "../../../components";
import { formatQuantity } from "../../../units";
import { type FaceProps, FaceSelector } from "./FaceSelector";

/** Names the face and the solver's distance, and opens a sheet that selects another face. */
export const FaceCard = (props: FaceProps): ReactElement => {
  const { t } = useTranslation();
  const { input, face, selection } = props;
  const [faceDistance, distance] = [face.distance, input.distance].map(formatQuantity);

  return (
    <SheetRow
      title={t(`tools.target.disciplines.${selection.discipline}`)}
      detail={t(`tools.target.faceDetails.${faceDistance === distance ? "own" : "other"}`, {
        faceDistance,
        distance,
      })}
      sheetTitle={t("tools.target.face")}
      renderSheet={(closeSheet) => <FaceSelector {...props} onClose={closeSheet} />}
    />
  );
};
