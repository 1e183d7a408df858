import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../../../components";
import { useContentWidth, useLimitedFontScale } from "../../../../hooks";
import type { ColumnHeading } from "../../../../services/reports";
import type { StageCard } from "../../../../services/reports/stages";
import { calculateColumnLayout } from "./calculateColumnLayout";
import { StageTableRow } from "./StageTableRow";

/** The padding of the screen and of a row, on both sides. */
const HORIZONTAL_PADDING = 2 * (16 + 6);

type HeadingProps = ColumnHeading & { className: string; minWidth?: number };

const Heading = ({ title, unit, className, minWidth }: HeadingProps): ReactElement => (
  <View className={className} style={{ minWidth }}>
    <Text variant="label" tone="muted" maxFontSizeMultiplier={1}>
      {title}
    </Text>
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={1}>
      {unit}
    </Text>
  </View>
);

type Props = { card: StageCard; selectedIndex: number; onSelect: (index: number) => void };

export const StageTable = ({ card, selectedIndex, onSelect }: Props): ReactElement => {
  const { headings, rows } = card;
  const rowWidth = useContentWidth() - HORIZONTAL_PADDING;
  const layout = calculateColumnLayout(card, rowWidth, useLimitedFontScale());

  return (
    <View>
      <View className="flex-row border-b-2 border-border px-1.5 pb-1" aria-hidden>
        <Heading {...headings.distance} className="flex-1" />
        <Heading {...headings.elevation} className="items-end" />
        {headings.windages.map((heading, index) => (
          <Heading
            key={index}
            {...heading}
            className="items-end"
            minWidth={layout.windage.minWidth}
          />
        ))}
      </View>
      {rows.map((row, index) => (
        <StageTableRow
          key={row.number}
          row={row}
          headings={headings}
          layout={layout}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
};
