import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { ImpactCanvas, SectionHeader } from "../../../components";
import { listLadderMarkers } from "../shared/targetMarkers";

const CANVAS_HEIGHT = 340;
const INITIAL_SPAN_MM = 50;

export const LadderTargetSection = ({ test, charges }: LoadTestRecords): ReactElement | null => {
  const { t } = useTranslation();
  const markers = listLadderMarkers(test, charges);
  if (markers.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.result.target")}
        detail={t("loadDevelopment.result.targetHint")}
      />
      <ImpactCanvas
        markers={[]}
        contextMarkers={markers}
        initialSpanMm={INITIAL_SPAN_MM}
        contentKey={JSON.stringify(markers)}
        height={CANVAS_HEIGHT}
      />
    </>
  );
};
