import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DialCard, RulerDial } from "../../../components";
import { MAGNIFICATION_RULE } from "../../../validation";

const MAGNIFICATION_STEP = 0.5;

type Props = { magnification: number; onChange: (magnification: number) => void };

export const MagnificationCard = ({ magnification, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t("solver.reticle.magnification");
  const valueText = t("solver.reticle.power", { magnification });

  return (
    <DialCard label={label} valueText={valueText}>
      <RulerDial
        accessibilityLabel={label}
        valueText={valueText}
        value={magnification}
        onChange={onChange}
        minimum={MAGNIFICATION_RULE.minimum}
        maximum={MAGNIFICATION_RULE.maximum}
        step={MAGNIFICATION_STEP}
        decrementButton={{ icon: ZoomOut, accessibilityLabel: t("solver.reticle.zoomOut") }}
        incrementButton={{ icon: ZoomIn, accessibilityLabel: t("solver.reticle.zoomIn") }}
        gestureTestId="magnification-dial"
      />
    </DialCard>
  );
};
