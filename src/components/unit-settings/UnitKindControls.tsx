import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDisplayUnits, useWriteOperation } from "../../hooks";
import type { Unit } from "../../units";
import { UNIT_OPTIONS, type UnitKind } from "../../units/unitSystem";
import { FieldRow } from "../fields/FieldRow";
import { SegmentedControl } from "../segmented-control/SegmentedControl";
import { Text } from "../text/Text";

const KIND_ROWS: [UnitKind, UnitKind][] = [
  ["distance", "length"],
  ["velocity", "wind"],
  ["energy", "temperature"],
  ["pressure", "altitude"],
];

const UnitKindControl = ({ kind }: { kind: UnitKind }): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const runWrite = useWriteOperation();
  const label = t(`common.units.kinds.${kind}`);

  const saveUnit = (unit: Unit): boolean =>
    runWrite((database) => {
      const { unitOverrides } = database.store.getState().preferences;
      database.updatePreferences({ unitOverrides: { ...unitOverrides, [kind]: unit } });
    });

  return (
    <View className="gap-1">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <SegmentedControl
        accessibilityLabel={label}
        labelVariant="strong"
        options={UNIT_OPTIONS[kind].map((unit) => ({
          value: unit,
          label: unit,
          accessibilityLabel: `${label}: ${unit}`,
        }))}
        value={units[kind]}
        onChange={saveUnit}
      />
    </View>
  );
};

/** A choice of unit for each kind of quantity, stored at once. */
export const UnitKindControls = (): ReactElement => (
  <>
    {KIND_ROWS.map(([firstKind, secondKind]) => (
      <FieldRow key={firstKind}>
        <UnitKindControl kind={firstKind} />
        <UnitKindControl kind={secondKind} />
      </FieldRow>
    ))}
  </>
);
