import type { ReactElement } from "react";

import type { ScreenProps } from "../../../types";
import { TestResult } from "../result/TestResult";
import { FocusedRenderBoundary } from "../shared/FocusedRenderBoundary";
import { LoadTestGate } from "../shared/LoadTestGate";
import { TestOverview } from "./TestOverview";

export const LoadTestDetailScreen = ({ route }: ScreenProps<"LoadTestDetail">): ReactElement => (
  <LoadTestGate testId={route.params.testId}>
    {(records) => (
      <FocusedRenderBoundary>
        {records.test.status === "recorded" ? (
          <TestResult {...records} />
        ) : (
          <TestOverview {...records} />
        )}
      </FocusedRenderBoundary>
    )}
  </LoadTestGate>
);
