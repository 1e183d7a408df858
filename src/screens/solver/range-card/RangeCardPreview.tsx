import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Badge,
  Card,
  MessageCard,
  Notice,
  type TableColumn,
  TableHeader,
  TableRow,
  Text,
} from "../../../components";
import type { RangeCard } from "../../../services/reports";
import { bindSummaryParts } from "../../../units";

const PREVIEW_ROW_COUNT = 10;

type Props = { card: RangeCard };

/** The first rows, with the range, drop and wind columns. A phone is too narrow for the others. */
export const RangeCardPreview = ({ card }: Props): ReactElement => {
  const { t } = useTranslation();
  if (card.rows.length === 0) {
    return (
      <MessageCard
        isWarning
        icon={TriangleAlert}
        title={t("solver.rangeCard.empty.title")}
        message={t("solver.rangeCard.empty.message")}
      />
    );
  }

  const [rangeHeading, dropHeading] = card.dropTableHeadings;
  const columns: TableColumn[] = [
    rangeHeading,
    { ...dropHeading, flex: 1.3, tone: "accent" },
    ...card.windHeadings.map((heading): TableColumn => ({ ...heading, flex: 1.3, tone: "wind" })),
  ];
  const hiddenRowCount = card.rows.length - PREVIEW_ROW_COUNT;

  return (
    <>
      <Card tone="accent" className="py-2">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="strong" className="shrink">
            {card.title}
          </Text>
          <Badge tone="accent" label={card.pageSize} />
        </View>
        <Text variant="caption">{bindSummaryParts(card.loadSummary)}</Text>
        <Text variant="caption" tone="muted">
          {bindSummaryParts(card.conditionsSummary)}
        </Text>
      </Card>
      <Notice message={t(`solver.rangeCard.pageSizes.${card.pageSize}`)} />
      <View>
        <TableHeader columns={columns} />
        {card.rows
          .slice(0, PREVIEW_ROW_COUNT)
          .map(({ dropTableCells: [rangeCell, dropCell], windCells }, index) => (
            <TableRow key={index} columns={columns} cells={[rangeCell, dropCell, ...windCells]} />
          ))}
      </View>
      {hiddenRowCount > 0 && (
        <Text variant="caption">{t("solver.rangeCard.moreRows", { count: hiddenRowCount })}</Text>
      )}
      <Text variant="caption" tone="muted">
        {card.notes.join("\n")}
      </Text>
    </>
  );
};
