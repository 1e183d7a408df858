import type { ReactElement } from "react";

import type { TrajectoryInput } from "../../ballistics";
import { useCorrectionSettings } from "../../hooks";
import { describeIncludedCorrections, describeOmittedCorrections } from "../../services/reports";
import { Notice } from "../notice/Notice";

type Props = { trajectoryInput: TrajectoryInput };

/** Names the optional corrections in the solution, and the enabled ones that lack an input. */
export const CorrectionNotices = ({ trajectoryInput }: Props): ReactElement => {
  const includedMessage = describeIncludedCorrections(trajectoryInput);
  const omittedMessage = describeOmittedCorrections(trajectoryInput, useCorrectionSettings());

  return (
    <>
      {includedMessage !== undefined && <Notice message={includedMessage} />}
      {omittedMessage !== undefined && <Notice tone="wind" message={omittedMessage} />}
    </>
  );
};
