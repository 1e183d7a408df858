import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type ListedVenue, sortVenues } from "../../../analytics";
import { EmptyList, RecyclingList, SegmentedControl, Text } from "../../../components";
import { useLocationRequest, usePreference, useRecords, useWriteOperation } from "../../../hooks";
import { type Coordinates, VENUE_SORT_ORDERS } from "../../../validation";
import { LocationNotice } from "../location/LocationNotice";
import { VenueRow } from "./VenueRow";

const renderVenue = ({ item }: { item: ListedVenue }): ReactElement => (
  <View className="pb-3">
    <VenueRow {...item} />
  </View>
);

export const VenueList = (): ReactElement => {
  const { t } = useTranslation();
  const venues = useRecords("venues");
  const { status, requestCoordinates, cancelRequest } = useLocationRequest();
  const runWrite = useWriteOperation();
  const needsOrigin = usePreference("venueSortOrder") === "distance" && venues.size > 0;
  const [origin, setOrigin] = useState<Coordinates>();
  const listedVenues = sortVenues(venues.values(), origin);

  const requestOrigin = (): void => void requestCoordinates().then(setOrigin);

  const restoreSortOrder = useEffectEvent(() => needsOrigin && requestOrigin());
  useEffect(() => {
    restoreSortOrder();
  }, []);

  const changeSortOrder = (venueSortOrder: (typeof VENUE_SORT_ORDERS)[number]): void => {
    runWrite((database) => database.updatePreferences({ venueSortOrder }));
    cancelRequest();
    setOrigin(undefined);
    if (venueSortOrder === "distance") requestOrigin();
  };

  if (venues.size === 0) {
    return (
      <EmptyList
        icon={MapPin}
        title={t("log.venues.empty.title")}
        message={t("log.venues.empty.message")}
      />
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Text variant="label" tone="muted" aria-hidden>
          {t("log.venues.sortBy")}
        </Text>
        <View className="flex-1">
          <SegmentedControl
            variant="tinted"
            accessibilityLabel={t("log.venues.sortBy")}
            options={VENUE_SORT_ORDERS.map((value) => ({
              value,
              label: t(`log.venues.sortOrders.${value}`),
            }))}
            value={origin || status === "pending" ? "distance" : "name"}
            onChange={changeSortOrder}
          />
        </View>
      </View>
      <LocationNotice status={status} purpose="sorting" />

      <RecyclingList
        // A change of order starts again from the first row.
        key={origin ? "distance" : "name"}
        data={listedVenues}
        renderItem={renderVenue}
        keyExtractor={({ venue }) => venue.id}
      />
    </>
  );
};
