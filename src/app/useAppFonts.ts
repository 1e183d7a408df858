import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_700Bold } from "@expo-google-fonts/ibm-plex-mono/700Bold";
import { useFonts } from "expo-font";

import displayFont from "../../assets/fonts/VT323-NoLigatures.ttf";
import { FONT_FAMILIES } from "../theme";

/** Returns `true` once loading has ended. After a failure, text uses the system font. */
export const useAppFonts = (): boolean => {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.display]: displayFont,
    [FONT_FAMILIES.mono]: IBMPlexMono_400Regular,
    [FONT_FAMILIES["mono-bold"]]: IBMPlexMono_700Bold,
  });
  return isLoaded || error !== null;
};
