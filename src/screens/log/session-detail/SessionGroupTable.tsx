import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findBestSessionGroup, getSessionGroupAngle } from "../../../analytics";
import {
  AimCorrection,
  SectionHeader,
  type TableColumn,
  TableHeader,
  TableRow,
} from "../../../components";
import { formatQuantity } from "../../../units";
import type { ShootingSession } from "../../../validation";
import { useClickValue } from "../useClickValue";

type Props = { session: ShootingSession };

export const SessionGroupTable = ({ session }: Props): ReactElement => {
  const { t } = useTranslation();
  const clickValue = useClickValue(session.rifleId);
  const bestGroup = findBestSessionGroup([session])?.group;
  const columns: TableColumn[] = [
    { title: t("solver.range"), flex: 1.5 },
    { title: t("log.fields.shotCount"), flex: 0.9 },
    { title: t("log.fields.size"), flex: 1.8 },
    { title: t("solver.correctionUnits.MOA"), flex: 1.2, tone: "accent" },
    { title: t("solver.correctionUnits.MIL"), flex: 1.1 },
  ];

  return (
    <>
      <SectionHeader title={t("log.fields.groups")} detail={t("log.centreToCentre")} />
      <View>
        <TableHeader columns={columns} />
        {session.groups.map((group, index) => (
          <Fragment key={index}>
            <TableRow
              columns={columns}
              highlight={group === bestGroup ? "tint" : "none"}
              cells={[
                formatQuantity(group.distance),
                String(group.shotCount),
                formatQuantity(group.size),
                getSessionGroupAngle(group, "MOA").text,
                getSessionGroupAngle(group, "MIL").text,
              ]}
            />
            {group.photoMeasurement && (
              <View className="-mt-px border-b-2 border-border px-2 pb-2">
                <AimCorrection
                  impacts={group.photoMeasurement.impacts}
                  distance={group.distance}
                  clickValue={clickValue}
                />
              </View>
            )}
          </Fragment>
        ))}
      </View>
    </>
  );
};
