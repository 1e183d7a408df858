import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImpactCanvas } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import type { Impact } from "../../../validation";
import type { SightInTarget } from "./sightInProps";

const INITIAL_SPAN_MIL = 2.8;
const SPAN_PER_EXPECTED_OFFSET = 3;
const COMPACT_HEIGHT = 220;

/** An expected impact nearer than this to the aim point gets no mark of its own. */
const AIM_POINT_RADIUS_MM = 0.5;

type Props = Pick<ComponentProps<typeof ImpactCanvas>, "photoAlignment" | "onAdd" | "onMove"> & {
  target: SightInTarget;
  /** By shot index. */
  impacts: readonly (Impact | undefined)[];
};

export const SightInCanvas = ({ target, impacts, ...canvasProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { distanceM, expectedImpact } = target;
  const expectedOffsetMm = Math.hypot(expectedImpact.x, expectedImpact.y);
  const initialSpanMm = Math.round(
    Math.max(INITIAL_SPAN_MIL * distanceM, SPAN_PER_EXPECTED_OFFSET * expectedOffsetMm),
  );

  return (
    <ImpactCanvas
      {...canvasProps}
      key={initialSpanMm}
      initialSpanMm={initialSpanMm}
      height={isCompact ? COMPACT_HEIGHT : undefined}
      markers={impacts.flatMap((impact, id) =>
        impact ? { id, impact, label: String(id + 1), isFlyer: false } : [],
      )}
      expectedPoint={
        expectedOffsetMm < AIM_POINT_RADIUS_MM
          ? undefined
          : { impact: expectedImpact, label: t("solver.sightIn.expectedTag") }
      }
    />
  );
};
