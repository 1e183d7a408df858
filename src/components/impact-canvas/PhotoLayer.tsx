import type { ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CanvasPoint } from "../../charts/marks";
import type { PhotoAlignment, PhotoPoint } from "../../types";
import { PHOTO_SIZE_UNITS } from "../../validation";
import { Photo } from "../photos/Photo";

export const PHOTO_CENTRE: PhotoPoint = { x: 0, y: 0 };

export type PhotoTransform = Pick<PhotoAlignment, "photoName" | "quarterTurnCount"> & {
  /** The position of `PHOTO_CENTRE` on the canvas. */
  centre: CanvasPoint;
  pointsPerUnit: number;
};

type Props = PhotoTransform & Pick<ImageProps, "onLoad" | "onError"> & { opacity?: number };

/**
 * The photo is contained in a square of one point per photo unit. Only the transform of that square
 * follows the viewport, because iOS loads an image again whenever its bounds change.
 */
export const PhotoLayer = ({
  quarterTurnCount,
  centre,
  pointsPerUnit,
  opacity,
  ...photoProps
}: Props): ReactElement => (
  <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
    <View
      testID="photo-layer"
      style={{
        width: PHOTO_SIZE_UNITS,
        height: PHOTO_SIZE_UNITS,
        opacity,
        transform: [
          { translateX: centre.x - PHOTO_SIZE_UNITS / 2 },
          { translateY: centre.y - PHOTO_SIZE_UNITS / 2 },
          { scale: pointsPerUnit },
          { rotate: `${90 * quarterTurnCount}deg` },
        ],
      }}
    >
      <Photo {...photoProps} contentFit="contain" allowDownscaling={false} />
    </View>
  </View>
);
