import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useServices } from "../../../hooks";
import type { PickedDocument } from "../../../types/pickedDocument";
import { FileStep } from "./FileStep";
import {
  createImportSource,
  type ImportSource,
  listSelectedSeries,
  type NamedSeries,
  needsSeriesStep,
} from "./importSource";
import { readChronographFiles, type ReadResult } from "./readChronographFiles";
import { SeriesStep } from "./SeriesStep";
import type { PreviewCallbacks } from "./usePreviewActions";

type Selection = PreviewCallbacks & { fileName: string; series: NamedSeries[] };

type Props = {
  /** A file that was picked before this screen opened. */
  document?: PickedDocument;
  /** Says how to choose among several series. */
  seriesHint: string;
  /** Why the selected `series` cannot be used. */
  findSelectionError?: (series: NamedSeries[]) => string | undefined;
  /** Renders the step that follows the selection. */
  children: (selection: Selection) => ReactElement;
};

/** The file step and the series step, with which every chronograph import starts. */
export const ImportSteps = ({
  document,
  seriesHint,
  findSelectionError,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { documentPicker, fileSystem } = useServices();
  const [isBusy, setIsBusy] = useState(document !== undefined);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [source, setSource] = useState<ImportSource>();

  const showResult = (result: ReadResult): void => {
    const message = result.refusals.join("\n\n");
    const hasFiles = result.files.length > 0;
    setIsBusy(false);
    setSource(hasFiles ? createImportSource(result) : undefined);
    setErrorMessage(message && !hasFiles ? message : undefined);
    // iOS has no live regions.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  };

  const showDocumentResult = useEffectEvent(showResult);
  useEffect(() => {
    if (!document) return;
    void readChronographFiles(fileSystem, [document]).then((result) => showDocumentResult(result));
  }, [document, fileSystem]);

  const chooseFiles = async (): Promise<void> => {
    // Parsing blocks the thread, so the busy state is drawn while the picker is still open.
    setIsBusy(true);
    setErrorMessage(undefined);
    const result = await documentPicker.pickDocuments().then(
      (documents) => readChronographFiles(fileSystem, documents),
      () => ({ files: [], refusals: [t("chronograph.file.unreadable")] }),
    );
    showResult(result);
  };

  if (!source)
    return <FileStep isBusy={isBusy} errorMessage={errorMessage} onChoose={chooseFiles} />;

  const series = listSelectedSeries(source);
  const error = series && findSelectionError?.(series);
  if (!series || !source.isConfirmed || error) {
    return <SeriesStep source={source} hint={seriesHint} error={error} onChange={setSource} />;
  }

  const unconfirmedSource = { ...source, isConfirmed: false };
  return children({
    fileName: source.file.fileName,
    series,
    onBack: () => setSource(needsSeriesStep(source) ? unconfirmedSource : undefined),
    onEditSource: () => setSource(unconfirmedSource),
  });
};
