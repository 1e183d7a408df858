import type { ReactElement } from "react";

import { useWriteOperation } from "../../hooks";
import { describeOffsetAngles } from "../../services/reports";
import { saveOffset } from "../../services/storage";
import type { Load, NamedOffset } from "../../validation";
import { SwitchRow } from "../switch-row/SwitchRow";

type Props = { load: Load; offset: NamedOffset };

export const OffsetSwitch = ({ load, offset }: Props): ReactElement => {
  const runWrite = useWriteOperation();

  return (
    <SwitchRow
      label={offset.name}
      detail={describeOffsetAngles(offset)}
      value={offset.isActive}
      onChange={(isActive) =>
        runWrite((database) => saveOffset(database, load, { ...offset, isActive }))
      }
    />
  );
};
