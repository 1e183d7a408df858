import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDatabase, useServices } from "../../hooks";
import { getPhotoUri } from "../../services/storage";

type Props = Pick<ImageProps, "contentFit" | "onLoad" | "onError" | "allowDownscaling"> & {
  photoName: string;
};

/** A stored photo that fills its parent. It is never cached on disk, so deleting it leaves no copy. */
export const Photo = ({ photoName, ...imageProps }: Props): ReactElement => {
  const { fileSystem } = useServices();
  const source = fileSystem.getImageSource(getPhotoUri(useDatabase(), photoName));

  return (
    <Image source={source} cachePolicy="memory" style={StyleSheet.absoluteFill} {...imageProps} />
  );
};
