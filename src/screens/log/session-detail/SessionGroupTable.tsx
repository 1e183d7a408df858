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
import { formatQuantity, type Quantity } from "../../../units";
import type { ShootingSession } from "../../../validation";
import { useClickValue } from "../useClickValue";
import { ShareGroupButton } from "./ShareGroupButton";

/** A unit that all of `quantities` share moves from the cells to the header. */
const formatColumn = (quantities: Quantity[]): { unit?: string; cells: string[] } => {
  const { unit } = quantities[0];
  return quantities.every((quantity) => quantity.unit === unit)
    ? { unit, cells: quantities.map(({ text }) => text) }
    : { cells: quantities.map(formatQuantity) };
};

/** `session` must have a group. */
type Props = { session: ShootingSession };

export const SessionGroupTable = ({ session }: Props): ReactElement => {
  const { t } = useTranslation();
  const clickValue = useClickValue(session.rifleId);
  const bestGroup = findBestSessionGroup([session])?.group;
  const distances = formatColumn(session.groups.map((group) => group.distance));
  const sizes = formatColumn(session.groups.map((group) => group.size));
  const columns: TableColumn[] = [
    { title: t("solver.range"), unit: distances.unit, flex: distances.unit ? 1 : 1.5 },
    { title: t("log.fields.shotCount"), flex: 0.9 },
    { title: t("log.fields.size"), unit: sizes.unit, flex: 1.7 },
    { title: t("solver.correctionUnits.MOA"), flex: 1.2, tone: "accent" },
    { title: t("solver.correctionUnits.MIL"), flex: 1.2 },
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
                distances.cells[index],
                String(group.shotCount),
                sizes.cells[index],
                getSessionGroupAngle(group, "MOA").text,
                getSessionGroupAngle(group, "MIL").text,
              ]}
            />
            {group.photoMeasurement && (
              <View className="-mt-px border-b border-border/50 px-2 pb-1.5">
                <AimCorrection
                  impacts={group.photoMeasurement.impacts}
                  distance={group.distance}
                  clickValue={clickValue}
                />
                <ShareGroupButton session={session} groupIndex={index} />
              </View>
            )}
          </Fragment>
        ))}
      </View>
    </>
  );
};
