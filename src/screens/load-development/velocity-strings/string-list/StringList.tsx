import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { sortNewestFirst } from "../../../../analytics";
import { EmptyList, RecyclingList } from "../../../../components";
import { useRecords } from "../../../../hooks";
import type { VelocityString } from "../../../../validation";
import { StringRow } from "./StringRow";

const renderRow = ({ item }: { item: VelocityString }): ReactElement => (
  <StringRow velocityString={item} />
);

export const StringList = (): ReactElement => {
  const { t } = useTranslation();
  const strings = sortNewestFirst(useRecords("velocityStrings").values());
  if (strings.length > 0) return <RecyclingList data={strings} renderItem={renderRow} />;

  return (
    <EmptyList
      icon={Gauge}
      title={t("velocityStrings.list.emptyTitle")}
      message={t("velocityStrings.list.emptyMessage")}
    />
  );
};
