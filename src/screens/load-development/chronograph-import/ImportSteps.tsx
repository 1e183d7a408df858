import type { ReactElement } from "react";

import { useFileImport } from "../../../hooks";
import type { PickedDocument } from "../../../types/pickedDocument";
import { FileStep } from "./FileStep";
import {
  createImportSource,
  listSelectedSeries,
  type NamedSeries,
  needsSeriesStep,
} from "./importSource";
import { readChronographFiles } from "./readChronographFiles";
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
  const {
    content: source,
    setContent: setSource,
    fileStep,
  } = useFileImport({
    initialDocument: document,
    allowsMultiple: true,
    readDocuments: async (fileSystem, ...documents) =>
      createImportSource(await readChronographFiles(fileSystem, documents)),
  });
  if (!source) return <FileStep {...fileStep} />;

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
