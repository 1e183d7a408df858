import ChevronRight from "lucide-react-native/icons/chevron-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TruingResult } from "../../../analytics";
import { TRUING_LIMITS, type TruingParameter } from "../../../ballistics";
import { Icon, MessageCard, Text } from "../../../components";
import { formatQuantity, type Quantity } from "../../../units";

const LIKELY_CAUSES = ["zero", "distance", "turret", "dragModel", "conditions"] as const;

type Props = {
  status: Exclude<TruingResult["status"], "solved" | "unchanged">;
  parameter: TruingParameter;
  distance: Quantity;
};

export const TruingRefusal = ({ status, parameter, distance }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageCard
      isWarning
      icon={TriangleAlert}
      title={t(`solver.truing.${status}.title`)}
      message={t(`solver.truing.${status}.message`, {
        distance: formatQuantity(distance),
        parameter: t(`solver.truing.inSentence.${parameter}`),
        percent: TRUING_LIMITS[parameter] * 100,
      })}
    >
      {status === "implausible" &&
        LIKELY_CAUSES.map((cause) => (
          <View key={cause} className="flex-row gap-1">
            <Icon icon={ChevronRight} tone="wind" size={18} />
            <Text variant="caption" className="flex-1">
              {t(`solver.truing.implausible.causes.${cause}`)}
            </Text>
          </View>
        ))}
    </MessageCard>
  );
};
