import Target from "lucide-react-native/icons/target";
import Trees from "lucide-react-native/icons/trees";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListedVenue } from "../../../analytics";
import { Icon, ListRow, Text } from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import { formatCoordinates } from "../../../services/reports/log";
import { formatQuantity, joinSummary } from "../../../units";
import { formatTravelDistance } from "./formatTravelDistance";

const TYPE_ICONS = { range: Target, field: Trees };

export const VenueRow = ({ venue, distanceM }: ListedVenue): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { name, type, maximumDistance, coordinates } = venue;

  const travelDistance = distanceM !== undefined && formatTravelDistance(distanceM, units);
  const subtitle = joinSummary([
    t(`log.venueTypes.${type}`),
    maximumDistance && t("log.venues.upTo", { distance: formatQuantity(maximumDistance) }),
  ]);

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      detail={coordinates ? formatCoordinates(coordinates) : t("log.coordinates.none")}
      leading={<Icon icon={TYPE_ICONS[type]} size={28} />}
      badge={travelDistance && <Text tone="accent">{travelDistance}</Text>}
      accessibilityLabel={joinSummary([name, travelDistance, subtitle])}
      onPress={() => navigation.navigate("VenueDetail", { venueId: venue.id })}
    />
  );
};
