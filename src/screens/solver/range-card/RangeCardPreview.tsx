import { FlashList } from "@shopify/flash-list";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RangeCard } from "../../../analytics";
import {
  Badge,
  Card,
  Notice,
  type TableColumn,
  TableHeader,
  TableRow,
  Text,
} from "../../../components";
import { MessageCard } from "../../../components/message-card/MessageCard";

/** The range, drop and wind columns. A phone is too narrow for the others. */
const listPreviewColumns = ({
  dropTableHeadings: [rangeHeading, dropHeading],
  windHeadings,
}: RangeCard): TableColumn[] => [
  rangeHeading,
  { ...dropHeading, flex: 1.3, tone: "accent" },
  ...windHeadings.map((heading): TableColumn => ({ ...heading, flex: 1.1, tone: "wind" })),
];

const CardHeader = ({ card }: { card: RangeCard }): ReactElement => {
  const { t } = useTranslation();
  if (card.rows.length === 0) {
    return (
      <MessageCard
        isWarning
        icon={TriangleAlert}
        title={t("solverTools.rangeCard.empty.title")}
        message={t("solverTools.rangeCard.empty.message")}
      />
    );
  }

  return (
    <>
      <Card tone="accent" className="py-2">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="strong" className="shrink">
            {card.title}
          </Text>
          <Badge tone="accent" label={card.pageSize} />
        </View>
        <Text variant="caption">{card.loadSummary}</Text>
        <Text variant="caption" tone="muted">
          {card.conditionsSummary}
        </Text>
      </Card>
      <Notice message={t(`solverTools.rangeCard.pageSizes.${card.pageSize}`)} />
      <TableHeader columns={listPreviewColumns(card)} />
    </>
  );
};

type Props = {
  card: RangeCard | undefined;
  /** The controls, which scroll with the rows. */
  children: ReactNode;
};

export const RangeCardPreview = ({ card, children }: Props): ReactElement => {
  const columns = card ? listPreviewColumns(card) : [];
  const notes = card?.rows.length ? card.notes : [];

  return (
    <FlashList
      data={card?.rows ?? []}
      renderItem={({
        item: {
          dropTableCells: [rangeCell, dropCell],
          windCells,
        },
      }) => <TableRow columns={columns} cells={[rangeCell, dropCell, ...windCells]} />}
      ListHeaderComponent={
        <View className="gap-3">
          {children}
          {card && <CardHeader card={card} />}
        </View>
      }
      ListFooterComponent={
        <Text variant="caption" tone="muted" className="py-3">
          {notes.join("\n")}
        </Text>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
};
