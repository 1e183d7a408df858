import { Fragment, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components";

const PAGE_ITEM_COUNT = 50;

type Props<Item> = {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item) => ReactElement;
};

/** The first of `items`, which can be thousands, with a button that shows more. */
export const PagedList = <Item,>({
  items,
  initialCount,
  renderItem,
}: Props<Item>): ReactElement => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const remainingCount = items.length - visibleCount;

  return (
    <View>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {remainingCount > 0 && (
        <Button
          className="mt-3"
          variant="subtle"
          label={t("log.sessionImport.showMore", { remainingCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_ITEM_COUNT)}
        />
      )}
    </View>
  );
};
