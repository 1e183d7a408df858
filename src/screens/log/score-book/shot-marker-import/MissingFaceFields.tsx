import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, SectionHeader } from "../../../../components";
import type { ShotMarkerString } from "../../../../services/shot-marker";
import { FaceFields } from "../shared/FaceFields";
import { OtherDistanceField } from "../shared/OtherDistanceField";

/** `sources` are the selected strings whose face the app does not know. */
type Props = { sources: readonly ShotMarkerString[] };

export const MissingFaceFields = ({ sources }: Props): ReactElement => {
  const { t } = useTranslation();
  const { face } = sources[0];

  return (
    <>
      <SectionHeader title={t("tools.target.face")} />
      <Notice
        message={
          face
            ? t("log.shotMarker.details.unknownFace", { face })
            : t("log.shotMarker.details.missingFace")
        }
      />
      {sources.length > 1 && (
        <Notice
          tone="wind"
          message={t("log.shotMarker.details.sharedFace", { stringCount: sources.length })}
        />
      )}
      <FaceFields />
      {sources.some(({ distance }) => !distance) && <OtherDistanceField />}
    </>
  );
};
