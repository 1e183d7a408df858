import type { ReactElement } from "react";

import type { LoadTestRecords } from "../../../analytics";
import { useDisplayUnits } from "../../../hooks";
import { createRankingChart, describeWinner } from "../../../services/reports";
import { ChargeTableSection } from "./ChargeTableSection";
import { GroupSection } from "./GroupSection";
import { OutcomeCard } from "./OutcomeCard";
import { RankingFindings } from "./RankingFindings";
import { RankingSection } from "./RankingSection";

export const ComparisonAnalysis = (records: LoadTestRecords): ReactElement => {
  const units = useDisplayUnits();
  const radiusChart = createRankingChart(records, "meanRadius", units);
  const velocityChart = createRankingChart(records, "velocityDeviation", units);

  return (
    <>
      <OutcomeCard {...describeWinner(records)} records={records} />
      {radiusChart && <RankingSection {...radiusChart} />}
      <GroupSection {...records} />
      {radiusChart && <RankingFindings {...radiusChart} />}
      {velocityChart && (
        <>
          <RankingSection {...velocityChart} />
          <RankingFindings {...velocityChart} />
        </>
      )}
      <ChargeTableSection {...records} />
    </>
  );
};
