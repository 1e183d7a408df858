import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components";
import { formatQuantity } from "../../../units";
import { type FaceProps, FaceSheet } from "./FaceSheet";

/** Names the face and the solver's distance, and opens a sheet that selects another face. */
export const FaceCard = (props: FaceProps): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { input, face, selection } = props;
  const [faceDistance, distance] = [face.distance, input.distance].map(formatQuantity);

  return (
    <>
      <ListRow
        title={t(`tools.target.disciplines.${selection.discipline}`)}
        detail={t(`tools.target.faceDetails.${faceDistance === distance ? "own" : "other"}`, {
          faceDistance,
          distance,
        })}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FaceSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};
