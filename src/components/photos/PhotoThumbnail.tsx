import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { selectGroupsOnPhoto } from "../../analytics";
import { listContainedPhotoMarks } from "../../charts/marks";
import type { MarkedGroup } from "../../types";
import { MarkDrawing } from "../impact-canvas/MarkDrawing";
import { Photo } from "./Photo";

/** In points, inside the border. */
const SIZE = { width: 124, height: 124 };

/** `markedGroups` may include groups on other photos. */
type Props = { photoName: string; markedGroups: readonly MarkedGroup[] };

/** A measured photo is whole and upright, under its marks. Any other fills the square. */
export const PhotoThumbnail = ({ photoName, markedGroups }: Props): ReactElement => {
  const groups = selectGroupsOnPhoto(markedGroups, photoName);
  const isMeasured = groups.length > 0;
  const rotationDeg = isMeasured ? 90 * groups[0].alignment.quarterTurnCount : 0;

  return (
    <View className="pointer-events-none self-start border-2 border-border bg-surface">
      <View style={{ ...SIZE, transform: [{ rotate: `${rotationDeg}deg` }] }}>
        <Photo photoName={photoName} contentFit={isMeasured ? "contain" : "cover"} />
      </View>
      {isMeasured && (
        <View className="absolute inset-0">
          <Svg {...SIZE}>
            <MarkDrawing
              marks={listContainedPhotoMarks(groups, SIZE.width)}
              size={SIZE}
              tagLayout="none"
            />
          </Svg>
        </View>
      )}
    </View>
  );
};
