import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Readout, ReadoutRow, Text } from "../../../components";
import { formatCoordinates } from "../../../services/reports/log";
import { NO_VALUE } from "../../../units";
import type { Venue } from "../../../validation";

type Props = { venue: Venue };

export const VenueCard = ({ venue }: Props): ReactElement => {
  const { t } = useTranslation();
  const { name, type, maximumDistance, coordinates } = venue;

  return (
    <Card tone="accent" className="gap-3">
      <View>
        <Text variant="value" tone="accent">
          {name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={coordinates ? MapPin : MapPinOff} tone="muted" size={16} />
          <Text tone="muted" className="flex-1" selectable>
            {coordinates ? formatCoordinates(coordinates) : t("log.coordinates.none")}
          </Text>
        </View>
      </View>
      <ReadoutRow>
        <Readout label={t("log.fields.venueType")} value={t(`log.venueTypes.${type}`)} />
        <Readout
          label={t("log.fields.maximumDistance")}
          value={maximumDistance?.text ?? NO_VALUE}
          unit={maximumDistance?.unit}
        />
      </ReadoutRow>
    </Card>
  );
};
