import { type ComponentProps, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { calculatePhotoSize } from "../../analytics";
import type { PhotoAlignment, PhotoPoint } from "../../types";
import { PHOTO_CENTRE, type PhotoLayer } from "./PhotoLayer";
import { type CanvasViewport, useCanvasViewport } from "./useCanvasViewport";

/** In points, until the first layout. */
const INITIAL_HEIGHT = 400;

type Options = Pick<PhotoAlignment, "photoName" | "quarterTurnCount"> & {
  /** They are brought into view when `contentKey` changes. */
  points?: readonly PhotoPoint[];
  contentKey?: number;
  contentInsetX?: number;
};

type PhotoViewport = {
  canvasViewport: CanvasViewport;
  photoLayerProps: ComponentProps<typeof PhotoLayer>;
  isPhotoMissing: boolean;
  /** For the view whose height the canvas fills. */
  onLayout: (event: LayoutChangeEvent) => void;
};

/** Starts at the whole photo. It is in photo units, so a change of scale moves nothing. */
export const usePhotoViewport = ({
  photoName,
  quarterTurnCount,
  points = [],
  ...viewportOptions
}: Options): PhotoViewport => {
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);
  const canvasViewport = useCanvasViewport({
    ...viewportOptions,
    testId: "mark",
    isInScrollView: false,
    height,
    impacts: points,
    contentSize: calculatePhotoSize(aspectRatio, quarterTurnCount),
  });
  const { projectImpact, pointsPerMm } = canvasViewport.projection;

  return {
    canvasViewport,
    photoLayerProps: {
      photoName,
      quarterTurnCount,
      centre: projectImpact(PHOTO_CENTRE),
      pointsPerUnit: pointsPerMm,
      onLoad: ({ source }) => setAspectRatio(source.width / source.height),
      onError: () => setIsPhotoMissing(true),
    },
    isPhotoMissing,
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height || height),
  };
};
