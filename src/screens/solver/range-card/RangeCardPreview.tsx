import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  MessageCard,
  Notice,
  SectionHeader,
  type TableColumn,
  TableHeader,
  TableRow,
  Text,
} from "../../../components";
import type { RangeCard } from "../../../services/reports";

const PREVIEW_ROW_COUNT = 10;

type Props = { card: RangeCard };

const WindGroupTable = ({
  card,
  groupIndex,
}: Props & { groupIndex: number }): ReactElement | null => {
  const { t } = useTranslation();
  const { side, columns: windColumns } = card.windGroups[groupIndex];
  if (side === "calm") return null;

  const [rangeHeading, dropHeading] = card.flightHeadings;
  const columns: TableColumn[] = [
    rangeHeading,
    { ...dropHeading, flex: 1.4, tone: "accent" },
    ...windColumns.map(({ speed }): TableColumn => ({
      title: t("solver.wind.title"),
      unit: `${speed} ${card.windUnit}`,
      flex: 1.3,
      tone: "wind",
    })),
  ];

  return (
    <View>
      {side !== "either" && (
        <SectionHeader title={t(`solver.rangeCard.previewTitles.${side}`)} tone="wind" />
      )}
      <TableHeader columns={columns} />
      {card.rows
        .slice(0, PREVIEW_ROW_COUNT)
        .map(({ flightCells: [rangeCell, dropCell], windCells, turnsCell }, index) => (
          <TableRow
            key={index}
            columns={columns}
            cells={[rangeCell, dropCell, ...windCells[groupIndex]]}
            note={turnsCell && `${t("rifles.turns.title")} ${turnsCell}`}
          />
        ))}
    </View>
  );
};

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

  const hiddenRowCount = card.rows.length - PREVIEW_ROW_COUNT;

  return (
    <>
      <Notice message={t(`solver.rangeCard.pageSizes.${card.pageSize}`)} />
      {card.windGroups.map(({ side }, index) => (
        <WindGroupTable key={side} card={card} groupIndex={index} />
      ))}
      {hiddenRowCount > 0 && (
        <Text variant="caption">{t("solver.rangeCard.moreRows", { count: hiddenRowCount })}</Text>
      )}
      <Text variant="caption" tone="muted">
        {card.notes.join("\n")}
      </Text>
    </>
  );
};
