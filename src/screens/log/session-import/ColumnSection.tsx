import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader, SelectField, SwitchRow } from "../../../components";
import { SESSION_FIELDS, type SessionField } from "../../../services/spreadsheet";
import { truncateCellText } from "./truncateCellText";
import type { ImportPreview } from "./useImportPreview";

type Props = { preview: ImportPreview };

export const ColumnSection = ({ preview }: Props): ReactElement => {
  const { t } = useTranslation();
  const { choices, updateChoices, sourceColumns, otherColumns } = preview;
  const { columns } = choices;
  const options = [
    { value: "", label: t("log.sessionImport.columns.none") },
    ...sourceColumns.map(({ index, name }) => ({ value: String(index), label: name })),
  ];

  const renderField = (field: SessionField): ReactElement => {
    const example = sourceColumns.find(({ index }) => index === columns[field])?.example;
    return (
      <SelectField
        key={field}
        label={t(`log.sessionImport.fields.${field}`)}
        hint={example && truncateCellText(example)}
        options={options}
        value={String(columns[field] ?? "")}
        onChange={(value) =>
          updateChoices({ columns: { ...columns, [field]: value ? Number(value) : undefined } })
        }
      />
    );
  };

  return (
    <>
      <SectionHeader title={t("log.sessionImport.columns.title")} />
      {SESSION_FIELDS.map(renderField)}
      {otherColumns.length > 0 && (
        <SwitchRow
          label={t("log.sessionImport.columns.keepOthers")}
          detail={otherColumns.map(({ name }) => name).join(", ")}
          value={choices.keepsOtherColumns}
          onChange={(keepsOtherColumns) => updateChoices({ keepsOtherColumns })}
        />
      )}
    </>
  );
};
