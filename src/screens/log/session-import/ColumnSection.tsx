import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollapsibleSection, SwitchRow, Text } from "../../../components";
import { SESSION_FIELDS, type SessionField } from "../../../services/spreadsheet";
import { SelectRow } from "./SelectRow";
import { truncateCellText } from "./truncateCellText";
import type { ImportPreview } from "./useImportPreview";

type Props = { preview: ImportPreview };

/** It starts expanded if the date or the rounds were not detected. */
export const ColumnSection = ({ preview }: Props): ReactElement => {
  const { t } = useTranslation();
  const { choices, updateChoices, sourceColumns, otherColumns } = preview;
  const { columns, keepsOtherColumns } = choices;
  const options = [
    { value: "", label: t("log.sessionImport.columns.none") },
    ...sourceColumns.map(({ index, name }) => ({ value: String(index), label: name })),
  ];
  const summary = t("log.sessionImport.columns.summary", {
    readCount: sourceColumns.length - (keepsOtherColumns ? 0 : otherColumns.length),
    totalCount: sourceColumns.length,
  });

  const renderField = (field: SessionField): ReactElement => {
    const label = t(`log.sessionImport.fields.${field}`);
    const column = sourceColumns.find(({ index }) => index === columns[field]);
    return (
      <SelectRow
        key={field}
        label={label}
        options={options}
        value={String(columns[field] ?? "")}
        onChange={(value) =>
          updateChoices({ columns: { ...columns, [field]: value ? Number(value) : undefined } })
        }
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <View className="max-w-full grow">
            <Text
              variant={column ? "strong" : "body"}
              tone={column ? "text" : "muted"}
              className="text-right"
            >
              {column?.name ?? t("log.sessionImport.columns.none")}
            </Text>
            {column?.example !== undefined && (
              <Text variant="caption" tone="muted" className="text-right">
                {truncateCellText(column.example)}
              </Text>
            )}
          </View>
        </View>
      </SelectRow>
    );
  };

  return (
    <CollapsibleSection
      title={t("log.sessionImport.columns.title")}
      summary={summary}
      isInitiallyExpanded={columns.date === undefined || columns.rounds === undefined}
    >
      <View className="-mt-3">{SESSION_FIELDS.map(renderField)}</View>
      {otherColumns.length > 0 && (
        <SwitchRow
          label={t("log.sessionImport.columns.keepOthers")}
          detail={otherColumns.map(({ name }) => name).join(", ")}
          value={keepsOtherColumns}
          onChange={(isOn) => updateChoices({ keepsOtherColumns: isOn })}
        />
      )}
    </CollapsibleSection>
  );
};
