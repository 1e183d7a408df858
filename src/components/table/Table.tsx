import type { ReactElement } from "react";
import { type TextStyle, View } from "react-native";

import { useIsCompactLayout } from "../../hooks";
import { Pressable } from "../pressable/Pressable";
import { Text, type Tone } from "../text/Text";

export type TableColumn = {
  title: string;
  unit?: string;
  /** Share of the width. Defaults to 1. */
  flex?: number;
  tone?: Tone;
};

const ROW_CLASSES = { none: "", tint: "bg-accent/15", inverse: "bg-accent" } as const;

const getColumnStyle = (columnIndex: number, flex = 1): TextStyle => ({
  flex,
  textAlign: columnIndex === 0 ? "left" : "right",
});

const HEADER_LINES = [
  { field: "title", variant: "label" },
  { field: "unit", variant: "caption" },
] as const;

/** The props of a cell are primitive, so a row renders only the cells that change. */
type CellProps = { text?: string; columnIndex: number; flex?: number };

type HeaderCellProps = CellProps & { variant: (typeof HEADER_LINES)[number]["variant"] };

const HeaderCell = ({ text, columnIndex, flex, variant }: HeaderCellProps): ReactElement => (
  <Text
    variant={variant}
    tone="muted"
    maxFontSizeMultiplier={1}
    style={getColumnStyle(columnIndex, flex)}
  >
    {text}
  </Text>
);

export const TableHeader = ({ columns }: { columns: readonly TableColumn[] }): ReactElement => (
  <View className="border-b-2 border-border px-2 pb-1.5" aria-hidden>
    {HEADER_LINES.filter(({ field }) => columns.some((column) => column[field])).map(
      ({ field, variant }) => (
        <View key={field} className="flex-row items-end">
          {columns.map((column, index) => (
            <HeaderCell
              key={index}
              text={column[field]}
              variant={variant}
              columnIndex={index}
              flex={column.flex}
            />
          ))}
        </View>
      ),
    )}
  </View>
);

type BodyCellProps = CellProps & { tone?: Tone; isInverse: boolean; isCompact: boolean };

const BodyCell = ({
  text,
  columnIndex,
  flex,
  tone,
  isInverse,
  isCompact,
}: BodyCellProps): ReactElement => (
  <Text
    variant={isInverse ? "strong" : "table"}
    tone={isInverse ? "background" : tone}
    style={{ ...getColumnStyle(columnIndex, flex), ...(isCompact && { fontSize: 12 }) }}
  >
    {text}
  </Text>
);

type RowProps = {
  columns: readonly TableColumn[];
  cells: readonly string[];
  /** A line under the cells. */
  note?: string;
  highlight?: keyof typeof ROW_CLASSES;
  onPress?: () => void;
};

/** Screen readers announce each cell with its column: "Range 600 m, Drop U 4.7 MIL". */
export const TableRow = ({
  columns,
  cells,
  note,
  highlight = "none",
  onPress,
}: RowProps): ReactElement => {
  const isCompact = useIsCompactLayout();
  const isInverse = highlight === "inverse";
  const accessibilityLabel = columns
    .map(({ title, unit }, index) => [title, cells[index], unit].filter(Boolean).join(" "))
    .concat(note ?? [])
    .join(", ");
  const rowClass = `flex-row flex-wrap content-center items-center border-b border-border/50 px-2 py-1 ${ROW_CLASSES[highlight]}`;

  const content = (
    <>
      {columns.map((column, index) => (
        <BodyCell
          key={index}
          text={cells[index]}
          columnIndex={index}
          flex={column.flex}
          tone={column.tone}
          isInverse={isInverse}
          isCompact={isCompact}
        />
      ))}
      {note !== undefined && (
        <Text
          variant="caption"
          tone={isInverse ? "background" : "accent"}
          className="w-full pl-[18%]"
        >
          {note}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isInverse}
      onPress={onPress}
      className={`${rowClass} min-h-12 active:bg-accent/30`}
    >
      {content}
    </Pressable>
  ) : (
    <View
      accessible
      aria-label={accessibilityLabel}
      aria-selected={isInverse}
      className={`${rowClass} min-h-10`}
    >
      {content}
    </View>
  );
};
