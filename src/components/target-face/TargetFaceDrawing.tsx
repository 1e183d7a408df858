import type { ReactElement } from "react";
import Svg from "react-native-svg";

import type { TargetFace } from "../../analytics";
import { FaceRings } from "./FaceRings";

type Props = { face: TargetFace; pointsPerMm: number };

/** The whole frame to scale. */
export const TargetFaceDrawing = ({ face, pointsPerMm }: Props): ReactElement => {
  const width = face.frame.widthMm * pointsPerMm;
  const height = face.frame.heightMm * pointsPerMm;

  return (
    <Svg width={width} height={height} aria-hidden>
      <FaceRings face={face} pointsPerMm={pointsPerMm} centre={{ x: width / 2, y: height / 2 }} />
    </Svg>
  );
};
