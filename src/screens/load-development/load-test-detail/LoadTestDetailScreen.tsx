import type { ReactElement } from "react";

import type { ScreenProps } from "../../../types";
import { TestResult } from "../result/TestResult";
import { LoadTestGate } from "../shared/LoadTestGate";
import { TestOverview } from "./TestOverview";

export const LoadTestDetailScreen = ({ route }: ScreenProps<"LoadTestDetail">): ReactElement => (
  <LoadTestGate testId={route.params.testId}>
    {(records) =>
      records.test.status === "recorded" ? (
        <TestResult {...records} />
      ) : (
        <TestOverview {...records} />
      )
    }
  </LoadTestGate>
);
