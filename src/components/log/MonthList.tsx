import type { FlashListRef } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";

import { isLogMonth, listMonthItems, type LogRecord, type MonthItem } from "../../analytics";
import { RecyclingList } from "../recycling-list/RecyclingList";
import { SectionHeader } from "../section-header/SectionHeader";

type Props<Entry> = {
  /** Newest first. */
  records: readonly Entry[];
  /** The totals in the header of a month. */
  describeMonth: (records: Entry[]) => string;
  renderRecord: (record: Entry) => ReactElement;
  /** The list scrolls to this record once, as soon as it is among `records`. */
  revealedId?: string;
  header: ReactElement;
};

const getItemKey = (item: MonthItem<LogRecord>): string => item.id;
const getItemType = (item: MonthItem<LogRecord>): string => (isLogMonth(item) ? "month" : "record");

export const MonthList = <Entry extends LogRecord>({
  records,
  describeMonth,
  renderRecord,
  revealedId,
  header,
}: Props<Entry>): ReactElement => {
  const listRef = useRef<FlashListRef<MonthItem<Entry>>>(null);
  const lastRevealedId = useRef<string>(undefined);
  const items = listMonthItems(records);

  useEffect(() => {
    if (revealedId === lastRevealedId.current) return;
    const index = items.findIndex(({ id }) => id === revealedId);
    if (index === -1) return;
    lastRevealedId.current = revealedId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }, [items, revealedId]);

  const renderItem = ({ item }: { item: MonthItem<Entry> }): ReactElement => (
    <View className="pb-3">
      {isLogMonth(item) ? (
        <SectionHeader title={format(item.id, "MMMM yyyy")} detail={describeMonth(item.records)} />
      ) : (
        renderRecord(item)
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <RecyclingList
        ref={listRef}
        data={items}
        ListHeaderComponent={header}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
      />
    </View>
  );
};
