import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../button/IconButton";
import { MAXIMUM_SPAN_MM, MINIMUM_SPAN_MM } from "./viewport";

const ZOOM_FACTOR = 2;

type Props = {
  spanMm: number;
  fitLabel: string;
  onZoom: (factor: number) => void;
  onFit: () => void;
};

export const ZoomControls = ({ spanMm, fitLabel, onZoom, onFit }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="absolute bottom-0 right-0 border-2 border-border bg-background">
      <IconButton
        icon={Plus}
        hasBorder={false}
        accessibilityLabel={t("loadDevelopment.canvas.zoomIn")}
        isDisabled={spanMm <= MINIMUM_SPAN_MM}
        isRepeatable
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <IconButton
        icon={Minus}
        hasBorder={false}
        accessibilityLabel={t("loadDevelopment.canvas.zoomOut")}
        isDisabled={spanMm >= MAXIMUM_SPAN_MM}
        isRepeatable
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton icon={Scan} hasBorder={false} accessibilityLabel={fitLabel} onPress={onFit} />
    </View>
  );
};
