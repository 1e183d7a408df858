import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  PrimaryAction,
  RecyclingList,
  Screen,
  SectionHeader,
  Text,
} from "../../../../components";
import type { ShotMarkerFile, ShotMarkerString } from "../../../../services/shot-marker";
import { SourceRow } from "./SourceRow";

type Props = {
  file: ShotMarkerFile & { fileName: string };
  selection: ShotMarkerString[];
  onChange: (selection: ShotMarkerString[]) => void;
  onChooseFile: () => void;
  onConfirm: () => void;
};

export const StringsStep = ({
  file,
  selection,
  onChange,
  onChooseFile,
  onConfirm,
}: Props): ReactElement => {
  const { t } = useTranslation();

  const toggleSource = (source: ShotMarkerString): void =>
    onChange(
      selection.includes(source)
        ? selection.filter((selected) => selected !== source)
        : [...selection, source],
    );

  return (
    <Screen
      title={t("log.shotMarker.title")}
      helpArticleId="shotMarkerImport"
      isScrollable={false}
      footer={
        <>
          <Button
            className="min-w-[36%]"
            label={t("log.shotMarker.strings.otherFile")}
            onPress={onChooseFile}
          />
          <PrimaryAction
            label={t("common.next")}
            isDisabled={selection.length === 0}
            onPress={onConfirm}
          />
        </>
      }
    >
      <View className="gap-1">
        <SectionHeader
          title={t("log.shotMarker.strings.title")}
          detail={t("log.shotMarker.strings.selectedCount", {
            selectedCount: selection.length,
            totalCount: file.strings.length,
          })}
        />
        <Text variant="caption" tone="muted">
          {file.fileName}
        </Text>
      </View>
      <RecyclingList
        data={file.strings}
        extraData={selection}
        renderItem={({ item, index }) => (
          <SourceRow
            source={item}
            sourceIndex={index}
            isSelected={selection.includes(item)}
            onPress={() => toggleSource(item)}
          />
        )}
      />
    </Screen>
  );
};
