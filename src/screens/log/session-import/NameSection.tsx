import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, SectionHeader, Text } from "../../../components";
import { useNameOptions } from "../../../hooks";
import { type NamedCollection, NEW_RECORD_CHOICE } from "../../../services/spreadsheet";
import { PagedList } from "./PagedList";
import { SelectRow } from "./SelectRow";
import type { ImportPreview } from "./useImportPreview";

type Props = { collection: NamedCollection; preview: ImportPreview };

/** Maps each name of the file that no stored record has. */
export const NameSection = ({ collection, preview }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const options = [
    { value: NEW_RECORD_CHOICE, label: t(`log.sessionImport.names.${collection}.create`) },
    ...useNameOptions(collection, t(`log.sessionImport.names.${collection}.none`)),
  ];
  const names = preview.plan.unmatchedNames[collection];
  const nameChoices = preview.choices[collection];
  if (names.length === 0) return null;

  const renderName = (name: string): ReactElement => {
    const choice = nameChoices.get(name) ?? NEW_RECORD_CHOICE;
    return (
      <SelectRow
        label={name}
        options={options}
        value={choice}
        onChange={(newChoice) =>
          preview.updateChoices({ [collection]: new Map(nameChoices).set(name, newChoice) })
        }
      >
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="accent">
          {options.find(({ value }) => value === choice)?.label}
        </Text>
      </SelectRow>
    );
  };

  return (
    <>
      <View>
        <SectionHeader
          title={t(`log.sessionImport.names.${collection}.title`)}
          detail={t("log.number", { value: names.length })}
        />
        <PagedList items={names} initialCount={10} renderItem={renderName} />
      </View>
      {collection === "rifles" && preview.plan.rifles.length > 0 && (
        <Notice message={t("log.sessionImport.names.rifles.note")} />
      )}
    </>
  );
};
