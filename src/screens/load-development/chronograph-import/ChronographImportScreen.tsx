import { type ReactElement, useState } from "react";

import type { ScreenProps } from "../../../types";
import { LoadTestGate } from "../shared/LoadTestGate";
import { FileStep } from "./FileStep";
import {
  createImportSource,
  type ImportSource,
  listSelectedSeries,
  needsSeriesStep,
} from "./importSource";
import { PreviewStep } from "./PreviewStep";
import { SeriesStep } from "./SeriesStep";

export const ChronographImportScreen = ({
  route,
}: ScreenProps<"ChronographImport">): ReactElement => {
  const [source, setSource] = useState<ImportSource>();
  if (!source) return <FileStep onPicked={(file) => setSource(createImportSource(file))} />;

  const series = listSelectedSeries(source);
  if (!series || !source.isConfirmed) return <SeriesStep source={source} onChange={setSource} />;

  const unconfirmedSource = { ...source, isConfirmed: false };
  return (
    <LoadTestGate testId={route.params.testId}>
      {({ test, charges }) => (
        <PreviewStep
          test={test}
          charges={charges}
          fileName={source.file.fileName}
          series={series}
          onBack={() => setSource(needsSeriesStep(source.file) ? unconfirmedSource : undefined)}
          onEditSource={() => setSource(unconfirmedSource)}
        />
      )}
    </LoadTestGate>
  );
};
